import { updateUser, type PersonalDetails } from '../../lib/account';
import { setSessionUser } from '../../stores/sessionStore';
import { formatBirthDateInput, parseBirthDate } from '../../utils/birthDate';
import { formatPhoneNumber } from '../../utils/phoneNumber';
import { useApi } from '../useApi';
import { useServerForm, type ServerForm } from '../useServerForm';
import { useUser } from '../useUser';

export function usePersonalDetailsForm(onSaved?: () => void): ServerForm<PersonalDetails> {
  const api = useApi();
  const user = useUser();
  return useServerForm({
    defaultValues: {
      name: user.name ?? '',
      phone: formatPhoneNumber(user.phone ?? ''),
      birthDate: formatBirthDateInput(user.birthDate ?? ''),
    },
    sendValues: ({ birthDate, ...details }: PersonalDetails) =>
      updateUser(api, { ...details, birthDate: parseBirthDate(birthDate) ?? birthDate }),
    onSuccess(updatedUser) {
      setSessionUser(updatedUser);
      onSaved?.();
    },
  });
}
