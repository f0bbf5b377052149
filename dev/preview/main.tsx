import { createRoot } from 'react-dom/client';
import { enableScreens } from 'react-native-screens';
import { App } from '../../src/App';
import { Controls } from './controls/Controls';
import { createPreviewServices } from './createPreviewServices';
import { PhoneSafeArea, SystemBars } from './PhoneFrame';
import './preview.css';

// Detaches inactive tabs, which is the default on a phone.
enableScreens();

const services = createPreviewServices();

createRoot(document.getElementById('app')!).render(
  <PhoneSafeArea>
    <App services={services} />
  </PhoneSafeArea>,
);

createRoot(document.getElementById('tools')!).render(
  <>
    <SystemBars />
    <Controls />
  </>,
);
