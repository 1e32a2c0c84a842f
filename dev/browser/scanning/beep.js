// Counterpart of services/scanning/beep.js.
import beepUrl from '../../../assets/beep.wav';

let audio;

function load() {
  audio ??= new Audio(beepUrl);
}

function play() {
  load();
  // A browser refuses playback until the user has touched the page.
  return audio.play().catch(() => {});
}

export const beep = { load, play };
