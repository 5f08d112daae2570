:root {
  --primary: #101969;
  --muted: #565e6b;
  --line: #d9e0eb;
  background: #ebf0f7;
  color: #111;
  font:
    16px/1.4 system-ui,
    sans-serif;
}

* {
  box-sizing: border-box;
  margin: 0;
}

main {
  display: flex;
  flex-wrap: wrap;
  align-content: center;
  justify-content: center;
  gap: 16px 32px;
  min-height: 100vh;
  padding: 8px 16px 16px;
}

h1 {
  font-size: 32px;
  letter-spacing: -0.8px;
  line-height: 1.1;
}

a {
  color: var(--primary);
}

code,
dt {
  color: #111;
  font-family: ui-monospace, monospace;
  font-size: 13px;
  overflow-wrap: anywhere;
}

.guide {
  display: flex;
  flex-direction: column;
  gap: 20px;
  width: 300px;
  padding-top: 56px;
}

.guide > p {
  color: var(--muted);
  font-size: 14px;
}

.guide h2 {
  margin-bottom: 6px;
  color: var(--muted);
  font-size: 11px;
  letter-spacing: 1px;
  text-transform: uppercase;
}

.hint {
  min-height: 140px;
  padding: 16px;
  border-radius: 16px;
  background: var(--primary);
  color: #fff;
  font-size: 17px;
  font-weight: 600;
}

.hint h2 {
  color: #c7cdd8;
}

#problem {
  color: #b91c1c;
}

#vouchers div {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 10px 0;
  border-top: 1px solid var(--line);
  font-size: 14px;
}

dt {
  font-size: 15px;
  font-weight: 600;
  user-select: all;
}

.phone {
  width: min(391px, 100%);
}

.phone header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: 56px;
  padding: 0 12px;
}

.phone h2 {
  font-size: 17px;
}

.phone h2:has(+ button:not([hidden])) {
  display: none;
}

.phone button {
  height: 44px;
  padding: 0 18px;
  border: 0;
  border-radius: 22px;
  background: var(--primary);
  color: #fff;
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}

.phone button:active,
.phone button:disabled {
  opacity: 0.7;
}

.phone label {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 44px;
  font-size: 14px;
  cursor: pointer;
}

.phone input {
  width: 36px;
  height: 22px;
  border-radius: 11px;
  appearance: none;
  background: radial-gradient(circle, #fff 8px, transparent 9px) 0 / 22px no-repeat #8a93a3;
  cursor: inherit;
}

.phone input:checked {
  background-color: #dc2626;
  background-position: 100%;
}

iframe {
  display: block;
  width: 100%;
  height: clamp(600px, 100vh - 80px, 828px);
  border: 8px solid #111;
  border-radius: 36px;
  background: #fff;
  box-shadow: 0 16px 40px rgb(16 25 105 / 18%);
}

/* With no room beside the phones, the guide goes above them. */
@media (width < 1190px) {
  .guide {
    width: 100%;
    padding: 16px max(0px, 50% - 407px) 0;
    gap: 12px;
  }

  .hint {
    min-height: 0;
  }
}
