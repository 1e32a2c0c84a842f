// The sound of a successful scan.
import { createAudioPlayer } from 'expo-audio';
import beepAsset from '../../assets/beep.wav';

let player;

/** Loading ahead of the first scan keeps the player's start-up out of the way of the first read. */
function load() {
  player ??= createAudioPlayer(beepAsset);
}

async function play() {
  load();
  await player.seekTo(0);
  player.play();
}

// The system refuses playback during a phone call; the sound is optional.
export const beep = { load, play: () => play().catch(() => {}) };
