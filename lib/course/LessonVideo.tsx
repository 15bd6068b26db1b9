import { useLingui } from '@lingui/react/macro';
import { useIsFocused } from 'expo-router';
import { useVideoPlayer, type VideoSource, VideoView } from 'expo-video';
import { useCallback, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { createAuthorizationHeader } from '@/lib/api/api-client';
import { useApi } from '@/lib/api/DataProvider';
import { useIsOnline } from '@/lib/api/use-is-online';
import { GradientBackground } from '@/lib/components/GradientBackground';
import { IconButton } from '@/lib/components/IconButton';
import { Notice } from '@/lib/components/Notice';
import { useServices } from '@/lib/services/ServicesProvider';
import { radii } from '@/lib/theme/tokens';

/** Loads nothing until it is played, so that reading a lesson spends no mobile data. */
export function LessonVideo({ videoUrl }: { videoUrl: string }) {
  const { t } = useLingui();
  const api = useApi();
  const isOnline = useIsOnline();
  const { createVideoSource, tokenStore } = useServices();
  const [source, setSource] = useState<VideoSource>(null);
  const [hasFailed, setHasFailed] = useState(false);

  const reportFailure = useCallback(() => {
    setSource(null);
    setHasFailed(true);
  }, []);

  async function playVideo() {
    setHasFailed(false);
    try {
      const headers = createAuthorizationHeader(await tokenStore.getToken());
      setSource(await createVideoSource(api.resolveUrl(videoUrl), headers));
    } catch {
      reportFailure();
    }
  }

  if (source) return <Player source={source} onError={reportFailure} />;
  if (!isOnline) {
    return (
      <Notice icon="video-off" message={t`El video necesita conexión. Puedes leer la lección.`} />
    );
  }
  if (hasFailed) {
    const action = { label: t`Reintentar`, onPress: playVideo };
    return <Notice tone="error" message={t`No pudimos reproducir el video.`} action={action} />;
  }
  return (
    <View style={styles.frame}>
      <GradientBackground gradient="gold" />
      <IconButton
        icon="play"
        variant="filled"
        size={26}
        label={t`Reproducir el video`}
        onPress={playVideo}
        style={styles.playButton}
      />
    </View>
  );
}

function Player({ source, onError }: { source: VideoSource; onError: () => void }) {
  const player = useVideoPlayer(source);
  const isFocused = useIsFocused();

  useEffect(() => {
    const subscription = player.addListener('statusChange', ({ status }) => {
      if (status === 'error') onError();
    });
    player.play();
    return () => subscription.remove();
  }, [player, onError]);

  // The lesson stays mounted under a screen that a notification or a link opens.
  useEffect(() => {
    if (!isFocused) player.pause();
  }, [player, isFocused]);

  return (
    <View style={styles.frame}>
      <GradientBackground gradient="gold" />
      <VideoView player={player} nativeControls style={styles.video} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: 16 / 9,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.card,
    borderCurve: 'continuous',
  },
  video: { position: 'absolute', width: '100%', height: '100%' },
  playButton: { width: 64, height: 64 },
});
