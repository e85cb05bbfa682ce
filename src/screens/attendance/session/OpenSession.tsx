import { useMemo, useState } from 'react';
import { type LayoutRectangle, useWindowDimensions, View } from 'react-native';
import { computeTurnout } from '../../../domain/attendance/sessionEntries';
import { toQrMarks } from '../../../domain/attendance/toQrMarks';
import { useSessionMonitor } from '../../../hooks/queries/attendance';
import { useKeepScreenAwake } from '../../../hooks/useKeepScreenAwake';
import { useLocale } from '../../../hooks/useLocale';
import { describeTurnout } from '../../../i18n/describeAttendance';
import type { SessionDetail } from '../../../services/attendance/loadAttendance';
import { layout } from '../../../theme';
import { RotatingQrCode, TypedCodeCard } from './CodePanels';
import { EndDock } from './EndDock';
import { EntryList } from './EntryList';
import { useSessionEntries } from './useSessionEntries';

const MIN_LIST_WIDTH = 380;
const MIN_SIDE_BY_SIDE_WIDTH = 600;
const MAX_STACKED_QR_SIZE = 640;

/** The QR code fills the height beside the list in landscape, and the width above it otherwise. */
function useQrLayout() {
  const windowSize = useWindowDimensions();
  const [area, setArea] = useState<Pick<LayoutRectangle, 'width' | 'height'>>(windowSize);
  const isSideBySide = windowSize.width > Math.max(windowSize.height, MIN_SIDE_BY_SIDE_WIDTH);
  const margin = 2 * layout.gutter;
  const qrSize = isSideBySide
    ? Math.min(area.height, area.width - MIN_LIST_WIDTH) - margin
    : Math.min(area.width - margin, MAX_STACKED_QR_SIZE);
  return { isSideBySide, qrSize: Math.max(qrSize, margin), setArea };
}

export function OpenSession({ detail: storedDetail }: { detail: SessionDetail }) {
  const { t } = useLocale();
  const { id: sessionId } = storedDetail.session;
  const query = useSessionMonitor(sessionId);
  const { isSideBySide, qrSize, setArea } = useQrLayout();
  useKeepScreenAwake();

  const serverMarks = query.data?.marks;
  const detail = useMemo(
    () => ({
      ...storedDetail,
      session: {
        ...storedDetail.session,
        marks: toQrMarks(serverMarks ?? [], storedDetail.numberCorrections),
      },
    }),
    [storedDetail, serverMarks],
  );
  const entries = useSessionEntries(detail);
  const qrCode = <RotatingQrCode query={query} size={qrSize} />;

  return (
    <>
      <View
        className="flex-1 flex-row justify-center overflow-hidden"
        onLayout={event => setArea(event.nativeEvent.layout)}
      >
        {isSideBySide && <View className="pl-4 pt-3">{qrCode}</View>}
        <View className="max-w-[672px] flex-1">
          <EntryList detail={detail} entries={entries} initialFilter="present">
            {!isSideBySide && qrCode}
            <TypedCodeCard sessionId={sessionId} query={query} />
          </EntryList>
        </View>
      </View>
      <EndDock
        session={detail.session}
        countText={describeTurnout(computeTurnout(entries), detail.roster.length > 0, t)}
        typingCount={query.data?.typingCount ?? 0}
      />
    </>
  );
}
