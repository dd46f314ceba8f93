import { WaveFile } from 'wavefile';

const SAMPLE_RATE_HZ = 22_050;
const ATTACK_S = 0.001;

/** Tones sit between 1 and 3 kHz, where a phone speaker is loudest against road noise. */
const SOUNDS = {
  click: [{ frequencyHz: 2400, durationS: 0.07, decayPerS: 60 }],
  tick: [{ frequencyHz: 1320, durationS: 0.09, decayPerS: 30 }],
  zero: [{ frequencyHz: 1980, durationS: 0.4, decayPerS: 6 }],
  warning: [1480, 1110, 1480, 1110].map((frequencyHz) => ({
    frequencyHz,
    durationS: 0.16,
    decayPerS: 8,
  })),
};

function synthesizeTone({ frequencyHz, durationS, decayPerS }) {
  return Array.from({ length: Math.round(durationS * SAMPLE_RATE_HZ) }, (_, index) => {
    const timeS = index / SAMPLE_RATE_HZ;
    const edgeGain = Math.min(1, timeS / ATTACK_S, (durationS - timeS) / (5 * ATTACK_S));
    const wave = Math.sin(2 * Math.PI * frequencyHz * timeS);
    return Math.round(31_000 * edgeGain * Math.exp(-decayPerS * timeS) * wave);
  });
}

export function createSoundFiles() {
  return Object.entries(SOUNDS).map(([name, tones]) => {
    const wave = new WaveFile();
    wave.fromScratch(1, SAMPLE_RATE_HZ, '16', tones.flatMap(synthesizeTone));
    return { path: `assets/sounds/${name}.wav`, content: wave.toBuffer() };
  });
}
