import { showToast } from '../lib/toast';
import { useServices } from '../services/appServices';
import type { Destination } from '../services/links';

export function useOpenDirections(): (destination: Destination) => void {
  const { links } = useServices();
  return ({ name, lat, lon }) => {
    links.openDirections({ name, lat, lon }).catch(() => showToast('We couldn’t open a maps app.'));
  };
}
