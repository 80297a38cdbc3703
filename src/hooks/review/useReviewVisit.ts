import { useEffect, useState } from 'react';

import { useAppStores } from '@/hooks/useAppStores';
import { useServices } from '@/services/ServicesContext';
import { createReviewStore, type ReviewStore } from '@/store/reviewStore';

/** The visit lasts while the caller is mounted, which includes a trip to a screen pushed on top of it. */
export function useReviewVisit(raceId: string): ReviewStore {
  const services = useServices();
  const { library } = useAppStores();
  const [review] = useState(() => createReviewStore(library, services, raceId));

  useEffect(() => {
    void review.openSession();
    // The system kills a backgrounded app without notice, so the session is closed until the app returns.
    const unsubscribe = services.system.subscribeToAppState((state) => {
      if (state === 'background') void review.closeSession();
      if (state === 'active') void review.openSession();
    });
    return () => {
      unsubscribe();
      void review.closeSession();
    };
  }, [review, services]);

  return review;
}
