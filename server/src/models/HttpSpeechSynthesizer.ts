import type { SpeechSynthesizer } from './interfaces.js';
import { postToModelServer, type ModelEndpoint } from './postToModelServer.js';

export class HttpSpeechSynthesizer implements SpeechSynthesizer {
  constructor(
    private readonly endpoint: ModelEndpoint,
    private readonly voice: string,
  ) {}

  async synthesize(text: string): Promise<Buffer> {
    const response = await postToModelServer(this.endpoint, '/audio/speech', {
      model: this.endpoint.model,
      input: text,
      voice: this.voice,
      response_format: 'mp3',
      speed: 1,
    });
    const audio = Buffer.from(await response.arrayBuffer());
    if (audio.length === 0) throw new Error('POST /audio/speech returned 0 bytes');
    return audio;
  }
}
