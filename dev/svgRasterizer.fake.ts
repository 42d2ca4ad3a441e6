import type { ReactElement } from 'react';
import type { Size } from '../src/domain/types';
import type { SvgRasterizer } from '../src/services/SvgRasterizer';
import type { FakeFile, FakeFileStorage } from './fileStorage.fake';
import { FakeService } from './support/FakeService';

export type SvgRenderer = (content: ReactElement, sizePx: Size) => Promise<FakeFile['content']>;

export class FakeSvgRasterizer extends FakeService<SvgRasterizer> implements SvgRasterizer {
  /** What each PNG shows, by URI. An entry outlasts its file. */
  readonly rasterizations = new Map<string, { content: ReactElement; sizePx: Size }>();

  /** Without `renderSvg`, the files are empty. */
  constructor(
    private readonly fileStorage: FakeFileStorage,
    private readonly renderSvg: SvgRenderer = async () => '',
  ) {
    super();
  }

  async rasterize(content: ReactElement, sizePx: Size): Promise<string> {
    await this.simulateCall('rasterize', [content, sizePx]);
    const png = await this.renderSvg(content, sizePx);
    const uri = this.fileStorage.createFile({ fileName: 'layer.png', content: png });
    this.rasterizations.set(uri, { content, sizePx });
    return uri;
  }
}
