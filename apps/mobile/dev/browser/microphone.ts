export interface Microphone {
  stream: MediaStream;
  getLevel(): number;
  close(): void;
}

/** A tone that swells twice a second, so that level meters and waveforms have a shape. */
function createToneSource(context: AudioContext): AudioNode {
  const tone = new OscillatorNode(context, { frequency: 220 });
  const modulator = new OscillatorNode(context, { frequency: 2 });
  const output = new GainNode(context, { gain: 0.25 });
  modulator.connect(new GainNode(context, { gain: 0.2 })).connect(output.gain);
  tone.connect(output);
  tone.start();
  modulator.start();
  return output;
}

/** Opens the computer's microphone, or a generated tone where the browser offers none. */
export async function openMicrophone(): Promise<Microphone> {
  const input = await navigator.mediaDevices.getUserMedia({ audio: true }).catch(() => null);
  const context = new AudioContext();
  const source = input ? context.createMediaStreamSource(input) : createToneSource(context);
  const analyser = context.createAnalyser();
  const destination = context.createMediaStreamDestination();
  source.connect(analyser).connect(destination);
  const samples = new Float32Array(analyser.fftSize);

  return {
    stream: destination.stream,
    getLevel() {
      analyser.getFloatTimeDomainData(samples);
      return Math.min(1, 2 * Math.max(...samples));
    },
    close() {
      input?.getTracks().forEach(track => track.stop());
      void context.close();
    },
  };
}
