import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { PersonalDetailsForm } from '../components/account/PersonalDetailsForm';
import { DiscardGuard } from '../components/common/DiscardGuard';
import { Screen } from '../components/common/Screen';
import { usePersonalDetailsForm } from '../hooks/account/usePersonalDetailsForm';
import { showToast } from '../lib/toast';

export function EditDetailsScreen(): ReactElement {
  const navigation = useNavigation();
  const [isSaved, setIsSaved] = useState(false);
  const detailsForm = usePersonalDetailsForm(() => setIsSaved(true));

  // Runs after the render that releases `DiscardGuard`.
  useEffect(() => {
    if (isSaved) {
      showToast('Your details are saved.');
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  return (
    <Screen title="Personal details">
      <PersonalDetailsForm submitLabel="Save" {...detailsForm} />
      <DiscardGuard hasUnsavedInput={detailsForm.form.formState.isDirty && !isSaved} />
    </Screen>
  );
}
