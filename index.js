import './src/native/polyfills';
import { createNativeServices } from './src/native/createNativeServices';
import { registerApp } from './src/native/registerApp';

// babel.config.js validates API_URL and inlines it.
registerApp(createNativeServices(process.env.API_URL));
