import { router, type Href } from 'expo-router';

/** Removes every screen above the tabs, so that Back cannot return to them. */
export function goToConvert(): void {
  if (router.canDismiss()) router.dismissAll();
  router.navigate('/');
}

/** A screen that was opened by a link may have nothing below it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** After a purchase, Paywall goes on to the explanation of `conversionId`, if one is given. */
export function getPaywallHref(conversionId?: string): Href {
  return { pathname: '/paywall', params: conversionId ? { conversionId } : {} };
}

export function openPaywall(conversionId?: string): void {
  router.navigate(getPaywallHref(conversionId));
}

export function openResult(conversionId: string): void {
  router.navigate(`/conversions/${conversionId}`);
}

export function openExplanation(conversionId: string): void {
  router.navigate(`/conversions/${conversionId}/explanation`);
}
