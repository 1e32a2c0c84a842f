// Plays the video at `uri` with the system's controls.
import { VideoView, useVideoPlayer } from 'expo-video';

export function VideoPlayer({ uri, style }) {
  const player = useVideoPlayer(uri);
  // Android's default SurfaceView ignores the clipping of a dialog or a scroll view.
  return (
    <VideoView
      player={player}
      contentFit="contain"
      fullscreenOptions={{ enable: true }}
      surfaceType="textureView"
      style={style}
    />
  );
}
