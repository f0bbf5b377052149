import type { ReactElement } from 'react';
import { createNativeServices } from '../../src/native/createNativeServices';
import { NativeCardFormView } from '../../src/native/NativeCardFormView';
import type { AppServices } from '../../src/services/appServices';
import type { CardFormViewProps } from '../../src/services/cardForm';
import { FakePushGateway } from '../FakePushGateway';
import { resolveDevelopmentUrl } from './developmentHost';

const DEVELOPMENT_API_URL = 'http://127.0.0.1:4000';

function DebugCardFormView(props: CardFormViewProps): ReactElement {
  return (
    <NativeCardFormView
      {...props}
      formUrl={resolveDevelopmentUrl(props.formUrl)}
      returnUrl={resolveDevelopmentUrl(props.returnUrl)}
    />
  );
}

export function createDebugServices(): AppServices {
  const services = createNativeServices(resolveDevelopmentUrl(DEVELOPMENT_API_URL));
  return {
    ...services,
    pushGateway: new FakePushGateway(services.apiUrl, services.network),
    CardFormView: DebugCardFormView,
  };
}
