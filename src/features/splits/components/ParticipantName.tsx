import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { SplitParticipant } from '../../../shared/infrastructure/api/generated';
import { Text } from '../../../shared/ui/components/Text';
import { useParticipantLabels } from '../hooks/useParticipantLabels';

export function ParticipantName({ participant }: { participant: SplitParticipant }): ReactElement {
  const { name, detail } = useParticipantLabels(participant);

  return (
    <View>
      <Text size="row" weight="medium" numberOfLines={2}>
        {name}
      </Text>
      {detail ? (
        <Text size="detail" color="muted-foreground" numberOfLines={1}>
          {detail}
        </Text>
      ) : null}
    </View>
  );
}
