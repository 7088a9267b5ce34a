import { NavigationContainerRefContext } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useContext, useEffect } from 'react';
import { reportUsageEvent } from '../api/analytics';
import { ROUTE_NAMES } from '../constants/routeNames';
import { useServices } from '../context/ServicesContext';
import { useSession } from '../context/SessionContext';

const EVENT_NAMES = {
  [ROUTE_NAMES.capture]: 'capture_opened',
  [ROUTE_NAMES.draftReview]: 'draft_opened',
  [ROUTE_NAMES.send]: 'send_opened',
  [ROUTE_NAMES.search]: 'search_opened',
  [ROUTE_NAMES.fees]: 'fees_opened',
};

/** The app's only source of analytics. It sends nothing until the user opts in. */
export function useUsageReporting() {
  const { http } = useServices();
  const { analyticsOptIn } = useSession().user;
  const navigationContainer = useContext(NavigationContainerRefContext);
  const { mutate: reportEvent } = useMutation({ mutationFn: name => reportUsageEvent(http, name) });

  useEffect(() => {
    if (!analyticsOptIn) {
      return undefined;
    }
    let previousRouteKey = null;
    return navigationContainer.addListener('state', () => {
      const route = navigationContainer.getCurrentRoute();
      if (route?.key !== previousRouteKey && EVENT_NAMES[route?.name]) {
        reportEvent(EVENT_NAMES[route.name]);
      }
      previousRouteKey = route?.key;
    });
  }, [analyticsOptIn, navigationContainer, reportEvent]);
}
