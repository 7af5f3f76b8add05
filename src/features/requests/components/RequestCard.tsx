import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { MaintenanceRequest } from '../../../shared/infrastructure/api/generated';
import { Card } from '../../../shared/ui/components/Card';
import { Text } from '../../../shared/ui/components/Text';
import { useSourceText } from '../hooks/useSourceText';
import { RequestStateChip } from './RequestStateChip';

export function RequestCard({ request }: { request: MaintenanceRequest }): ReactElement {
  const sourceText = useSourceText(request);

  return (
    <Card>
      <View className="items-start gap-1">
        <RequestStateChip state={request.state} />
        <Text role="heading" size="heading" weight="bold" className="self-stretch pt-1">
          {request.title}
        </Text>
        <Text color="muted-foreground">{sourceText}</Text>
      </View>
      {request.description ? (
        <Text selectable size="row">
          {request.description}
        </Text>
      ) : null}
    </Card>
  );
}
