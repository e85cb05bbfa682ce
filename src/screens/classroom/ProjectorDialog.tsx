import { useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { Notice } from '../../components/Notice';
import { QueryView } from '../../components/QueryView';
import { Skeleton } from '../../components/Skeleton';
import { formatPublicUrl } from '../../domain/classroom/links';
import { useProjectorLinks } from '../../hooks/queries/classroom';
import { useBaseServices } from '../../hooks/useBaseServices';
import { useLocale } from '../../hooks/useLocale';

function UnusedLink({ code }: { code: string }) {
  const { t } = useLocale();
  const { serverUrl } = useBaseServices().platform;
  return (
    <>
      <AppText color="muted">{t('classroom.projector.instructions')}</AppText>
      <View className="rounded-xl bg-highlight p-4">
        <AppText variant="heading" selectable className="text-center">
          {formatPublicUrl(serverUrl, { page: 'show', code })}
        </AppText>
      </View>
      <AppText variant="small" color="muted">
        {t('classroom.projector.singleUse')}
      </AppText>
    </>
  );
}

/** Gives the link for the classroom computer, for a session of either kind. */
export function ProjectorDialog({ sessionId, onClose }: { sessionId: string; onClose(): void }) {
  const { t } = useLocale();
  const { statusQuery, createLink, revokeLinks } = useProjectorLinks(sessionId);
  const status = statusQuery.data;
  const needsLink = revokeLinks.isIdle && status?.screenCount === 0 && status.unusedCode === null;
  const requestLink = useEffectEvent(() => createLink.mutate());
  useEffect(() => {
    if (needsLink) requestLink();
  }, [needsLink]);

  return (
    <Dialog
      title={t('classroom.projector.title')}
      onClose={onClose}
      actions={
        status && (
          <>
            <Button
              variant="danger"
              label={t(
                status.screenCount > 0 ? 'classroom.projector.stop' : 'classroom.projector.revoke',
              )}
              isLoading={revokeLinks.isPending}
              onPress={() => revokeLinks.mutate(undefined, { onSuccess: onClose })}
            />
            <Button className="grow" label={t('common.done')} onPress={onClose} />
          </>
        )
      }
    >
      <QueryView query={statusQuery} isInline skeleton={<Skeleton cardCount={1} />}>
        {({ unusedCode, screenCount }) => (
          <>
            {screenCount > 0 && (
              <Notice
                tone="good"
                title={t('classroom.projector.connected', { count: screenCount })}
                message={t('classroom.projector.connectedHint')}
              />
            )}
            {unusedCode ? (
              <UnusedLink code={unusedCode} />
            ) : (
              <Button
                variant="outline"
                label={t('classroom.projector.newLink')}
                isLoading={createLink.isPending}
                onPress={() => createLink.mutate()}
              />
            )}
          </>
        )}
      </QueryView>
    </Dialog>
  );
}
