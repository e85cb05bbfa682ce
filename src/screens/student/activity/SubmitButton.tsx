import Send from 'lucide-react-native/icons/send';
import { useEffect, useState } from 'react';
import { Button } from '../../../components/Button';
import { useLocale } from '../../../hooks/useLocale';

/** Submit appears where Review was, so a double tap on Review would otherwise submit. */
const ACTIVATION_DELAY_MS = 400;

export function SubmitButton({
  isSubmitting,
  onPress,
}: {
  isSubmitting: boolean;
  onPress(): void;
}) {
  const { t } = useLocale();
  const [isActive, setIsActive] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsActive(true), ACTIVATION_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Button
      variant="gold"
      icon={Send}
      className="flex-1"
      label={t('student.review.submit')}
      isDisabled={!isActive}
      isLoading={isSubmitting}
      onPress={onPress}
    />
  );
}
