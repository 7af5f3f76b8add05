import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../shared/ui/components/Button';
import { Card } from '../../../shared/ui/components/Card';
import { IconTile } from '../../../shared/ui/components/IconTile';
import { Text } from '../../../shared/ui/components/Text';
import { TextField } from '../../../shared/ui/forms/TextField';
import { ErrorNotice } from '../../../shared/ui/states/ErrorNotice';
import type { FlatListSource } from '../hooks/useFlatListSource';
import { ColumnQuestionSheet } from './ColumnQuestionSheet';

export function FlatListSourceFields({ source }: { source: FlatListSource }): ReactElement {
  const { t } = useTranslation('imports');

  return (
    <>
      <Card>
        <View className="flex-row items-center gap-3">
          <IconTile icon={FileSpreadsheet} tone="accent" />
          <Text size="row" weight="bold" className="flex-1">
            {t('flats.sourceTitle')}
          </Text>
        </View>
        <Text color="muted-foreground">{t('flats.sourceMessage')}</Text>
        <Button
          variant="secondary"
          icon={FileUp}
          label={t('chooseFile')}
          isDisabled={source.isReading}
          onPress={source.pickFile}
        />
      </Card>
      <ErrorNotice error={source.error} />
      <TextField
        multiline
        numberOfLines={7}
        control={source.control}
        name="text"
        label={t('flats.paste')}
        hint={t('flats.pasteHint')}
        placeholder={t('flats.pasteExample')}
        autoCorrect={false}
        maxLength={Infinity}
      />
      {source.question && (
        <ColumnQuestionSheet
          question={source.question}
          onChoose={source.chooseColumn}
          onClose={source.dismissQuestions}
        />
      )}
    </>
  );
}
