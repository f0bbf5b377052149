import { createRoot } from 'react-dom/client';
import { App } from '../../src/App';
import { Controls } from './controls/Controls';
import { createPreviewServices } from './createPreviewServices';
import { PhoneSafeArea, SystemBars } from './PhoneFrame';
import './preview.css';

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
