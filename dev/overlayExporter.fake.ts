import type {
  ExportedFile,
  ExporterCapabilities,
  ExportRequest,
  OverlayExporter,
} from '../src/services/OverlayExporter';
import type { Cancelled, TaskOptions } from '../src/services/types';
import type { FakeFileStorage } from './fileStorage.fake';
import { FakeService, type FakePlatform } from './support/FakeService';
import { simulateProgress } from './support/timing';

const UNRENDERED_OUTPUT_BYTES = 2_400_000;

/** Resolves with null after `options.signal` aborts. */
export type PlanRenderer = (request: ExportRequest, options: TaskOptions) => Promise<Blob | null>;

export class FakeOverlayExporter extends FakeService<OverlayExporter> implements OverlayExporter {
  readonly capabilities: ExporterCapabilities;
  /** Every request, including those that failed or were cancelled. */
  readonly requests: ExportRequest[] = [];
  usesEncoderFallback = false;

  /** Without `renderPlan`, the output files are empty. */
  constructor(
    platform: FakePlatform,
    private readonly fileStorage: FakeFileStorage,
    private readonly renderPlan?: PlanRenderer,
  ) {
    super();
    const isIos = platform === 'ios';
    this.capabilities = { maxPhotoPixelCount: 50_000_000, keepsVideoHdr: isIos, keepsHeic: isIos };
  }

  async exportOverlay(
    request: ExportRequest,
    options: TaskOptions,
  ): Promise<ExportedFile | Cancelled> {
    this.requests.push(request);
    await this.simulateCall('exportOverlay', [request], options.signal);
    if (options.signal.aborted) {
      return { status: 'cancelled' };
    }
    // A layer whose file was released too early fails here, as it would on a phone.
    request.plan.layers.forEach(layer => this.fileStorage.readFile(layer.imageUri));
    const blob = await (this.renderPlan?.(request, options) ?? simulateProgress(0, options));
    if (options.signal.aborted) {
      return { status: 'cancelled' };
    }
    const fileName = `${request.outputBaseName}.${request.mediaType === 'video' ? 'mp4' : 'jpg'}`;
    return {
      status: 'completed',
      uri: this.fileStorage.createFile({ fileName, content: blob ?? '' }),
      bytes: blob?.size ?? UNRENDERED_OUTPUT_BYTES,
      size: request.plan.outputSize,
      usedEncoderFallback: this.usesEncoderFallback,
    };
  }
}
