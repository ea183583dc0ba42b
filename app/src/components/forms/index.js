export * from './Choice';
export * from './Field';
export * from './PhoneField';
export * from './PhotoField';
export * from './PickerField';
export * from './Submit';
export * from './TextField';
export * from './Toggle';
