import { useQuery } from '@tanstack/react-query';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { View } from 'react-native';
import { EmptyState } from '../../src/components/EmptyState';
import { Page } from '../../src/components/Page';
import { useAccountServices } from '../../src/hooks/useAccountServices';
import { useAppServices } from '../../src/hooks/useAppServices';

/** Fills an empty demo workspace with a term's data, and covers the app until that is done. */
export function DemoSeeder() {
  const services = useAppServices();
  const { workspace } = useAccountServices();
  const { isSuccess, error } = useQuery({
    queryKey: ['dev', 'seedDemo'],
    staleTime: 'static',
    async queryFn() {
      const isEmpty = (await workspace.countRecords('course')) === 0;
      if (isEmpty)
        await (await import('./seedDemoWorkspace')).seedDemoWorkspace(services, workspace);
      return isEmpty;
    },
  });
  if (isSuccess) return null;
  return (
    <View className="absolute inset-0">
      <Page>
        <View className="flex-1 justify-center">
          <EmptyState icon={Sparkles} title="Preparing the demo term" message={error?.stack} />
        </View>
      </Page>
    </View>
  );
}
