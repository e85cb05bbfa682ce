import { PretendClassBar } from './PretendClassBar';

/** Each tool shows itself only while it has a session to act on. */
export function ClassroomTools() {
  return <PretendClassBar />;
}
