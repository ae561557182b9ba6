export { createMemoryStorage } from './memoryStorage';
