import './theme/global.css';
import './i18n';
import { registerRootComponent } from 'expo';
import { Root } from './roots/Root';

registerRootComponent(Root);
