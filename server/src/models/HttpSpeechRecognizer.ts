import { z } from 'zod';
import { jsonTextSchema } from '../jsonText.js';
import type { SpeechRecognizer } from './interfaces.js';
import { postToModelServer, type ModelEndpoint } from './postToModelServer.js';

/** The same for every question, so that it cannot suggest an answer. */
const VOCABULARY_HINT =
  'Officer of the Watch oral exam. COLREGs, port, starboard, abeam, abaft, astern, stand-on, give-way, masthead, sidelights, sternlight, IALA, cardinal, buoy, topmark, ECDIS, ARPA, CPA, TCPA, AIS, GMDSS, EPIRB, SART, DSC, VHF, Mayday, Pan-Pan, Sécurité, SOLAS, MARPOL, ISM, MLC, STCW, metacentric height, freeboard, bulkhead, windlass, lee, Beaufort.';

const responseSchema = jsonTextSchema.pipe(z.object({ text: z.string() }));

export class HttpSpeechRecognizer implements SpeechRecognizer {
  constructor(private readonly endpoint: ModelEndpoint) {}

  async transcribe(audio: Buffer): Promise<string> {
    const form = new FormData();
    form.set('file', new Blob([audio], { type: 'audio/aac' }), 'answer.aac');
    form.set('model', this.endpoint.model);
    form.set('language', 'en');
    form.set('prompt', VOCABULARY_HINT);
    form.set('response_format', 'json');
    const response = await postToModelServer(this.endpoint, '/audio/transcriptions', form);
    return responseSchema.parse(await response.text()).text;
  }
}
