import Share from 'lucide-react-native/icons/share';
import { type MenuAction, MenuButton } from '../../components/ActionMenu';
import { useLocale } from '../../hooks/useLocale';
import type { en } from '../../locales/en';

interface ExportChoice extends Pick<MenuAction, 'icon' | 'onPress'> {
  name: keyof typeof en.analysis.exports.choices;
}

export function ExportMenu({ choices }: { choices: readonly ExportChoice[] }) {
  const { t } = useLocale();
  const actions = choices.map(({ name, ...action }) => ({
    ...action,
    label: t(`analysis.exports.choices.${name}.label`),
    description: t(`analysis.exports.choices.${name}.description`),
  }));
  return <MenuButton icon={Share} label={t('common.export')} actions={actions} />;
}
