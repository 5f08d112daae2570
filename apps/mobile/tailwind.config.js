const { colors } = require('./theme/colors');

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: { relative: true, files: ['./{components,roots,screens}/**/*.{ts,tsx}'] },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors,
    fontSize: {
      figure: ['44px', { lineHeight: '52px', letterSpacing: '-1px' }],
      display: ['32px', { lineHeight: '38px', letterSpacing: '-0.8px' }],
      title: ['26px', { lineHeight: '32px', letterSpacing: '-0.6px' }],
      heading: ['22px', { lineHeight: '28px', letterSpacing: '-0.4px' }],
      action: ['17px', { lineHeight: '22px' }],
      body: ['16px', { lineHeight: '22px' }],
      small: ['14px', { lineHeight: '20px' }],
      caps: ['11px', { lineHeight: '16px', letterSpacing: '1px' }],
    },
    extend: {
      screens: { short: { raw: '(max-height: 700px)' } },
      borderRadius: { control: '14px', card: '16px', sheet: '28px' },
      spacing: { field: '60px', disc: '88px', panel: '400px' },
      maxWidth: { page: '480px' },
    },
  },
};
