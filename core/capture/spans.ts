export * from '../model/spans';
