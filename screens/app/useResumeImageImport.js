import { useRouter } from 'expo-router';
import { useEffect } from 'react';
import { useStores } from '../../contexts/StoresContext';

/** Reopens the camera whose picker outlived the activity. The camera then takes the images. */
export function useResumeImageImport() {
  const { imageImport, scans } = useStores();
  const router = useRouter();

  useEffect(() => {
    scans.waitUntilLoaded().then(() => {
      const target = imageImport.getInterruptedTarget();
      if (!target) {
        return;
      }
      // A camera with `scanId` returns to Crop.
      if (target.scanId) {
        router.push(`/crop/${target.scanId}`);
      }
      router.push({ pathname: '/camera', params: target });
    });
  }, [imageImport, router, scans]);
}
