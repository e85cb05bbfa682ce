import type { ScreenProps } from '../../navigation/params';
import { StudentFlow } from './StudentFlow';

export function JoinScreen({ navigation, route }: ScreenProps<'Join'>) {
  return (
    <StudentFlow
      code={route.params?.code}
      navigation={{ openCode: code => navigation.setParams({ code }), exit: navigation.goBack }}
    />
  );
}
