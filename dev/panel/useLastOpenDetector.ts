import { useEffect, useState } from 'react';
import { DETECTOR_TEXT } from '../../src/content/detectorText';
import { DETECTOR_IDS, type DetectorId } from '../../src/models/detector';
import { queryVisibleElements } from '../appDom';

/** Read from the screen's heading, so that the app needs no hook for the panel. */
export function useLastOpenDetector(): DetectorId {
  const [detectorId, setDetectorId] = useState<DetectorId>('motion');
  useEffect(() => {
    const observer = new MutationObserver(() => {
      const title = queryVisibleElements('h1').at(0)?.textContent;
      const openId = DETECTOR_IDS.find(id => DETECTOR_TEXT[id].name === title);
      if (openId) {
        setDetectorId(openId);
      }
    });
    observer.observe(document.body, { childList: true, subtree: true });
    return () => observer.disconnect();
  }, []);
  return detectorId;
}
