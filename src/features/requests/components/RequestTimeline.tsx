import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatAmount } from '../../../shared/domain/money';
import type { RequestEvent } from '../../../shared/infrastructure/api/generated';
import { Section } from '../../../shared/ui/components/Section';
import { Text } from '../../../shared/ui/components/Text';
import { TimelineItem } from '../../../shared/ui/components/TimelineItem';

function EventItem({ event, isLast }: { event: RequestEvent; isLast: boolean }): ReactElement {
  const { t } = useTranslation('requests');
  const { kind, state, note, vendorName, cost } = event;
  const name = event.actorName ?? t('formerMember');

  return (
    <TimelineItem
      at={event.at}
      title={t(`events.${kind === 'state_changed' ? state : kind}`, { name })}
      isLast={isLast}
    >
      {note ? <Text>{note}</Text> : null}
      {vendorName ? (
        <Text color="muted-foreground">{t('events.vendor', { vendorName })}</Text>
      ) : null}
      {cost !== null && (
        <Text color="muted-foreground">{t('events.cost', { amount: formatAmount(cost) })}</Text>
      )}
    </TimelineItem>
  );
}

export function RequestTimeline({ events }: { events: RequestEvent[] }): ReactElement {
  const { t } = useTranslation('requests');

  return (
    <Section title={t('timeline')}>
      {events.map((event, index) => (
        <EventItem key={event.id} event={event} isLast={index === events.length - 1} />
      ))}
    </Section>
  );
}
