import '../src/native/polyfills';
import { registerApp } from '../src/native/registerApp';
import { createDebugServices } from './phone/createDebugServices';

registerApp(createDebugServices());
