import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { PlayButton } from '@/components/audio/PlayButton';
import { Waveform } from '@/components/audio/Waveform';
import { Touchable } from '@/components/Touchable';
import { calculateAge } from '@/domain/age';
import { formatLongAge, formatShortAge, joinDetails, joinLabelParts } from '@/domain/formatting';
import type { Version } from '@/domain/types';
import type { ProfileSummary } from '@/domain/views';
import { useIsActiveItem } from '@/hooks/usePlayback';
import { useDateFormatter } from '@/hooks/useToday';
import { createStyles, radii, spacing, useProfilePalette } from '@/theme';

// Below this width, in units of the text size, the waveform would squeeze the text.
const MIN_WIDTH_FOR_WAVEFORM = 350;
const MARKER_SIZE = 12;

interface Props {
  version: Version;
  profile: ProfileSummary;
  isCurrent: boolean;
  isOldest: boolean;
}

export function VersionRow({ version, profile, isCurrent, isOldest }: Props): ReactNode {
  const { id, childForm, heardOn, audio } = version;
  const styles = useStyles();
  const palette = useProfilePalette(profile.color);
  const isActive = useIsActiveItem(id);
  const { width, fontScale } = useWindowDimensions();
  const date = useDateFormatter().formatFullDate(heardOn);
  const age = calculateAge(profile.birthDate, heardOn);
  const label = joinLabelParts(
    childForm,
    date,
    age && formatLongAge(age),
    isCurrent && 'current version',
  );

  const texts = (
    <>
      <AppText variant="childSmall">{childForm}</AppText>
      <AppText variant="secondary" color="textMuted">
        {joinDetails(date, age && formatShortAge(age))}
      </AppText>
    </>
  );
  return (
    <View role="listitem" style={[styles.row, isActive && { backgroundColor: palette.surface }]}>
      <View style={styles.rail}>
        <View style={[styles.line, isCurrent && styles.hidden]} />
        <View
          style={[
            styles.marker,
            { borderColor: palette.accent },
            (isCurrent || isActive) && { backgroundColor: palette.accent },
          ]}
        />
        <View style={[styles.line, isOldest && styles.hidden]} />
      </View>
      {profile.isReadOnly ? (
        <View accessible role="group" aria-label={label} style={styles.texts}>
          {texts}
        </View>
      ) : (
        <Touchable
          aria-label={`Edit ${label}`}
          onPress={() => router.navigate(`/versions/${id}/edit`)}
          style={styles.texts}
        >
          {texts}
        </Touchable>
      )}
      {audio && width / fontScale >= MIN_WIDTH_FOR_WAVEFORM && (
        <Waveform
          audio={audio}
          color={profile.color}
          itemId={id}
          height={24}
          style={styles.waveform}
        />
      )}
      {audio && (
        <PlayButton
          item={{ id, audio }}
          color={profile.color}
          label={`${childForm} from ${date}`}
        />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  // The highlight extends into the screen's margin, so that the content does not move.
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    marginHorizontal: -spacing.small,
    paddingStart: spacing.medium,
    paddingEnd: spacing.small,
    borderRadius: radii.field,
  },
  rail: { alignSelf: 'stretch', alignItems: 'center' },
  line: { flex: 1, width: 2, backgroundColor: colors.dividerColor },
  hidden: { opacity: 0 },
  marker: { width: MARKER_SIZE, height: MARKER_SIZE, borderWidth: 2, borderRadius: radii.round },
  texts: { flex: 1, paddingVertical: spacing.medium },
  waveform: { width: 60 },
}));
