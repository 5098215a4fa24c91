import { ageBands, type AgeBand } from '@unaga/core/bands';
import { range, sumBy } from 'es-toolkit';
import { chimeClip, chimes, type Chime } from '../client/src/audio/clipNames';
import { clipFile, writeMp3 } from './clipFiles';

const SAMPLE_RATE = 32_000;

interface Instrument {
  /** The pitch of step 0, in hertz. */
  root: number;
  /** Seconds from silence to full loudness. */
  attack: number;
  /** Seconds until a note of length 1 has died away. */
  ring: number;
  /** A multiple of the pitch, its share of the sound, and how many times faster than the note it fades. */
  overtones: [multiple: number, share: number, fade: number][];
}

interface Tune {
  /** A step of the pentatonic scale, the beat it starts on, and its length. */
  notes: [step: number, beat: number, length: number][];
  /** The loudest sample, in decibels below full scale. */
  peak: number;
}

const instruments: Record<AgeBand, Instrument> = {
  // A music box: a pure tine with a brief, slightly out-of-tune sparkle.
  little: {
    root: 783.99,
    attack: 0.004,
    ring: 0.8,
    overtones: [
      [1, 1, 1],
      [2, 0.18, 2],
      [5.4, 0.06, 7],
    ],
  },
  // A marimba: its bars are tuned to the fourth and tenth harmonics.
  middle: {
    root: 523.25,
    attack: 0.004,
    ring: 0.55,
    overtones: [
      [1, 1, 1],
      [4, 0.3, 5],
      [10, 0.05, 12],
    ],
  },
  // A string plucked under the palm.
  teen: {
    root: 392,
    attack: 0.005,
    ring: 0.3,
    overtones: [
      [1, 1, 1],
      [2, 0.5, 1.8],
      [3, 0.25, 3],
      [4, 0.1, 4.5],
    ],
  },
};

/** A closed-mouth "hmm". Its overtones carry it on a speaker too small for the pitch itself. */
const hum = ({ root, ring }: Instrument): Instrument => ({
  root: root / 2,
  attack: 0.05,
  ring: 0.25 + ring / 3,
  overtones: [
    [1, 1, 0.25],
    [2, 0.4, 0.4],
    [3, 0.15, 0.6],
  ],
});

const beatSeconds: Record<AgeBand, number> = {
  little: 0.12,
  middle: 0.1,
  teen: 0.075,
};

// prettier-ignore
const tunes: Record<Chime, Tune> = {
  tap: { peak: -18, notes: [[3, 0, 0.12]] },
  right: { peak: -8, notes: [[2, 0, 0.6], [5, 1, 1]] },
  miss: { peak: -15, notes: [[1, 0, 0.6], [0, 1.6, 1]] },
  // One pitch, so that it neither rises like praise nor falls like a miss.
  noted: { peak: -12, notes: [[3, 0, 0.7], [-2, 0, 0.7]] },
  star: { peak: -10, notes: [[3, 0, 0.5], [5, 0.6, 0.5], [7, 1.2, 1]] },
  fanfare: {
    peak: -7,
    notes: [
      [0, 0, 0.7], [2, 1, 0.7], [3, 2, 0.7], [5, 3, 1], [4, 5, 0.6],
      [0, 6, 1.8], [3, 6.1, 1.8], [5, 6.2, 1.8],
    ],
  },
};

const PENTATONIC_SEMITONES = [0, 2, 4, 7, 9];

function pitchOf(step: number, root: number) {
  const octave = Math.floor(step / 5);
  return root * 2 ** (octave + PENTATONIC_SEMITONES[step - octave * 5] / 12);
}

/** Rises from 0 to 1 with no corner at either end, since a corner is heard as a click. */
const ease = (progress: number) =>
  Math.sin((Math.min(progress, 1) * Math.PI) / 2) ** 2;

function noteAt(
  time: number,
  step: number,
  seconds: number,
  { root, attack, overtones }: Instrument,
) {
  if (time < 0 || time >= seconds) {
    return 0;
  }
  const progress = time / seconds;
  const angle = 2 * Math.PI * pitchOf(step, root) * time;
  return (
    ease(time / attack) *
    ease((1 - progress) * 2.5) *
    sumBy(
      overtones,
      ([multiple, share, fade]) =>
        share * Math.exp(-4 * fade * progress) * Math.sin(multiple * angle),
    )
  );
}

function perform({ notes, peak }: Tune, instrument: Instrument, beat: number) {
  const seconds = Math.max(
    ...notes.map(
      ([, start, length]) => start * beat + length * instrument.ring,
    ),
  );
  const wave = range(Math.ceil(seconds * SAMPLE_RATE)).map(sample =>
    sumBy(notes, ([step, start, length]) =>
      noteAt(
        sample / SAMPLE_RATE - start * beat,
        step,
        length * instrument.ring,
        instrument,
      ),
    ),
  );
  const loudest = wave.reduce((most, next) => Math.max(most, Math.abs(next)));
  const gain = (0x7fff * 10 ** (peak / 20)) / loudest;
  return Buffer.from(Int16Array.from(wave, sample => sample * gain).buffer);
}

for (const band of ageBands) {
  for (const name of chimes) {
    const instrument =
      name === 'miss' ? hum(instruments[band]) : instruments[band];
    writeMp3(
      clipFile(chimeClip(name, band)),
      `-f s16le -ar ${SAMPLE_RATE} -i - -b:a 56k`.split(' '),
      perform(tunes[name], instrument, beatSeconds[band]),
    );
  }
}
console.log(`Wrote ${ageBands.length * chimes.length} chimes.`);
