import {
  type PropsWithChildren,
  type ReactElement,
  useEffect,
  useMemo,
  useRef,
} from 'react';

import { createRequiredContext } from '../hooks/createRequiredContext';
import { FontLibrary } from '../pagination/fonts/FontLibrary';
import { usePlatform } from '../platform';
import { useSetting } from '../settings';
import { useStorage } from '../storage/context';
import { PageService } from './PageService';

const [FontLibraryContext, useFontLibrary] =
  createRequiredContext<FontLibrary>('PagesProvider');
const [PageServiceContext, usePageService] =
  createRequiredContext<PageService>('PagesProvider');

export { useFontLibrary, usePageService };

export function PagesProvider({ children }: PropsWithChildren): ReactElement {
  const { files } = usePlatform();
  const storage = useStorage();
  const [paperSize] = useSetting('paperSize');
  const fonts = useMemo(
    () => new FontLibrary(assetPath => files.readAsset(assetPath)),
    [files],
  );
  const service = useMemo(
    () =>
      new PageService({ storage, fonts, paperSize, onError: console.error }),
    [storage, fonts, paperSize],
  );

  const countedPaperSize = useRef(paperSize);
  useEffect(() => {
    const stopCounting = service.startCounting();
    if (countedPaperSize.current !== paperSize) {
      countedPaperSize.current = paperSize;
      service.recountAllScripts();
    }
    return stopCounting;
  }, [service, paperSize]);

  return (
    <FontLibraryContext value={fonts}>
      <PageServiceContext value={service}>{children}</PageServiceContext>
    </FontLibraryContext>
  );
}
