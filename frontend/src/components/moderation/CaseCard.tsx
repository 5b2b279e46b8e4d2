import type { ModerationCase } from '@reencuentro/contracts/moderation';
import { useState } from 'react';

import { ReasonDialog } from '@/components/admin-users/ReasonDialog';
import { MemberHeadline } from '@/components/members/MemberHeadline';
import { type ButtonProps, ButtonRow } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { OverflowMenu } from '@/components/ui/OverflowMenu';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { openPath } from '@/navigation/open-path';
import { dismissReports, hideContent, restoreContent, suspendAuthor } from '@/store/moderation';
import { useIsCurrentUser } from '@/store/session';
import { formatCount, formatGradYear, joinDetails } from '@/utils/text';

import { CaseMedia } from './CaseMedia';
import { CaseReports } from './CaseReports';
import { targetLabels } from './target-labels';

function listDecisions(
  { id: targetId, targetType, status }: ModerationCase,
  startSuspension: (() => void) | false,
): ButtonProps[] {
  const dismissal: ButtonProps = {
    label: 'Descartar',
    variant: 'outline',
    onPress: () => dismissReports({ targetType, targetId }),
  };
  if (status === 'closed') return [];
  if (targetType === 'user') {
    return startSuspension
      ? [dismissal, { label: 'Suspender', variant: 'danger', onPress: startSuspension }]
      : [dismissal];
  }
  const target = { targetType, targetId };
  return status === 'hidden'
    ? [{ label: 'Restaurar', variant: 'outline', onPress: () => restoreContent(target) }]
    : [dismissal, { label: 'Ocultar', variant: 'danger', onPress: () => hideContent(target) }];
}

export function CaseCard({ moderationCase }: { moderationCase: ModerationCase }) {
  const { targetType, status, author, title, text, details, media, reportCount } = moderationCase;
  const [isSuspending, setIsSuspending] = useState(false);
  const isOwnItem = useIsCurrentUser(author?.id ?? '');
  const isAuthorSuspended = author?.status === 'suspended';
  const startSuspension =
    author?.status === 'approved' && !isOwnItem && (() => setIsSuspending(true));
  const decisions = listDecisions(moderationCase, startSuspension);

  return (
    <Card role="article">
      <Row align="flex-start">
        <Row canWrap isFlexible>
          <Chip label={targetLabels[targetType]} />
          {reportCount > 0 && (
            <Chip
              tone={status === 'open' ? 'warning' : 'neutral'}
              icon="report"
              label={formatCount(reportCount, 'reporte')}
            />
          )}
          {isAuthorSuspended && <Chip tone="danger" label="Cuenta suspendida" />}
          {status === 'closed' && !isAuthorSuspended && <Chip tone="positive" label="Visible" />}
        </Row>
        <OverflowMenu
          label="Opciones del reporte"
          isInCard
          items={[
            status !== 'hidden' &&
              !isAuthorSuspended && {
                icon: 'eye',
                label: 'Ver en la comunidad',
                onPress: () => openPath(moderationCase.targetRoute),
              },
            startSuspension && {
              icon: 'circle-slash',
              label: 'Suspender la cuenta',
              isDestructive: true,
              onPress: startSuspension,
            },
          ]}
        />
      </Row>
      {author && (
        <MemberHeadline
          member={author}
          details={[formatGradYear(author)]}
          linksToProfile={!isAuthorSuspended}
        />
      )}
      {title !== null && <Text weight="semibold">{title}</Text>}
      {Boolean(text) && <Text selectable>{text}</Text>}
      {details.length > 0 && (
        <Text selectable color="secondaryText">
          {joinDetails(...details)}
        </Text>
      )}
      {media.length > 0 && <CaseMedia media={media} />}
      <CaseReports moderationCase={moderationCase} />
      {decisions.length > 0 && (
        <ButtonRow buttons={decisions.map((button) => ({ ...button, requiresNetwork: true }))} />
      )}
      {isSuspending && author && (
        <ReasonDialog
          title={`¿Suspender a ${author.fullName}?`}
          message="No podrá entrar y nadie verá su perfil ni lo que publicó. Le enviaremos el motivo por correo."
          confirmLabel="Suspender"
          onConfirm={(reason) => suspendAuthor(author.id, reason)}
          onClose={() => setIsSuspending(false)}
        />
      )}
    </Card>
  );
}
