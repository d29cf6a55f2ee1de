import { router } from 'expo-router';

export function openRecord(id: string): void {
  router.navigate({ pathname: '/certifications/[id]', params: { id } });
}

export function openCompany(id: string): void {
  router.navigate({ pathname: '/companies/[id]', params: { id } });
}
