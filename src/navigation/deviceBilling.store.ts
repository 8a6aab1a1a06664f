export { createStoreBilling as createDeviceBilling } from '@/services/billing/storeBilling';
