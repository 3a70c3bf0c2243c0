import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Waveform } from '@/components/audio/Waveform';
import { Avatar } from '@/components/Avatar';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { formatProfileDetails, joinLabelParts } from '@/domain/formatting';
import type { ProfileCard } from '@/domain/views';
import { useToday } from '@/hooks/useToday';
import { spacing } from '@/theme';

function getSharingLabel({ isReadOnly, isShared }: ProfileCard): string | null {
  if (isReadOnly) return 'Read-only';
  return isShared ? 'Shared' : null;
}

export function ProfileListCard({ profile }: { profile: ProfileCard }): ReactNode {
  const details = formatProfileDetails(profile, useToday());
  const sharingLabel = getSharingLabel(profile);
  const { latestWord } = profile;
  return (
    <Touchable
      aria-label={joinLabelParts(profile.name, sharingLabel, details)}
      onPress={() => router.navigate(`/profiles/${profile.id}`)}
    >
      <Card style={styles.card}>
        <View style={styles.row}>
          <Avatar profile={profile} />
          <View style={styles.texts}>
            <View style={styles.nameLine}>
              <AppText variant="title" style={styles.name}>
                {profile.name}
              </AppText>
              {sharingLabel && (
                <Badge icon={profile.isReadOnly ? 'lock' : 'people'} label={sharingLabel} />
              )}
            </View>
            <AppText variant="secondary" color="textMuted">
              {details}
            </AppText>
          </View>
          <Icon name="chevronRight" size={20} color="inactiveColor" />
        </View>
        {latestWord && (
          <>
            <Divider />
            <View style={styles.row}>
              <View style={styles.texts}>
                <AppText variant="caption" color="textMuted">
                  Latest
                </AppText>
                <View style={styles.wordLine}>
                  <AppText variant="childSmall" numberOfLines={1} style={styles.name}>
                    {latestWord.childForm}
                  </AppText>
                  <AppText
                    variant="secondary"
                    color="textMuted"
                    numberOfLines={1}
                    style={styles.name}
                  >
                    {latestWord.correctWord}
                  </AppText>
                </View>
              </View>
              {latestWord.audio?.levels && (
                <Waveform audio={latestWord.audio} color={profile.color} style={styles.waveform} />
              )}
            </View>
          </>
        )}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.medium },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.medium },
  texts: { flex: 1 },
  nameLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  wordLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  name: { maxWidth: '100%' },
  waveform: { width: 76 },
});
