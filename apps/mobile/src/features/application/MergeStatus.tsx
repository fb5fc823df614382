import type { VaultDocument } from '@vault/domain';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useAppNavigation } from '../../navigation/routes';
import { Button } from '../../ui/controls/Button';
import { ProgressBar } from '../../ui/ProgressBar';
import { ListRow } from '../../ui/rows/ListRow';
import { Screen } from '../../ui/screen/Screen';
import { Sheet } from '../../ui/sheet/Sheet';
import { useTheme } from '../../ui/theme/use-theme';
import { useAnnouncement } from '../../ui/use-announcement';
import { ContentSummary } from './ContentSummary';
import { MERGE_STAGES, type MergeProgress } from './use-merged-pdf';

function RunningStageRow({ stage, stageProgress }: MergeProgress) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const title = t(`application.stages.${stage}`);
  useAnnouncement(title);
  const spinner = (
    <ActivityIndicator
      accessible
      role="progressbar"
      aria-label={title}
      color={colors.accent}
      style={styles.spinner}
    />
  );
  return (
    <ListRow leading={spinner} title={title}>
      {stageProgress > 0 && (
        <ProgressBar label={t('application.progress')} progress={stageProgress} />
      )}
    </ListRow>
  );
}

interface MergeStatusProps {
  progress: MergeProgress;
  documents: VaultDocument[];
}

export function MergeStatus({ progress, documents }: MergeStatusProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const runningIndex = MERGE_STAGES.indexOf(progress.stage);
  const footer = (
    <>
      <ContentSummary documents={documents} />
      <Button variant="secondary" label={t('common.cancel')} onPress={() => navigation.goBack()} />
    </>
  );

  return (
    <Screen footer={footer}>
      <Sheet title={t('application.progress')}>
        {MERGE_STAGES.map((stage, index) =>
          index === runningIndex ? (
            <RunningStageRow key={stage} {...progress} />
          ) : (
            <ListRow
              key={stage}
              icon={index < runningIndex ? 'circle-check' : 'clock'}
              title={t(`application.stages.${stage}`)}
              isDisabled={index > runningIndex}
            />
          ),
        )}
      </Sheet>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The size of the other rows' icons.
  spinner: { width: 24, height: 24 },
});
