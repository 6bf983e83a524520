import { readFileSync } from 'node:fs';
import path from 'node:path';

import ts from 'typescript';

const MODULES = [
  {
    moduleName: 'PorchlightHome',
    swiftPath: '../../modules/porchlight-home/ios/PorchlightHomeModule.swift',
    declarationPath: 'homeGateway/NativeHomeModule.ts',
    loaderPath: 'homeGateway/loadHomeKitGateway.ts',
    functionsInterface: 'NativeHomeModule',
    eventsInterface: 'NativeHomeEvents',
  },
  {
    moduleName: 'PorchlightBilling',
    swiftPath: '../../modules/porchlight-billing/ios/PorchlightBillingModule.swift',
    declarationPath: 'billing/NativeBillingModule.ts',
    loaderPath: 'billing/loadStoreKitBilling.ts',
    functionsInterface: 'NativeBillingModule',
    eventsInterface: 'NativeBillingEvents',
  },
];

function readSource(relativePath: string): string {
  return readFileSync(path.join(__dirname, relativePath), 'utf8');
}

function listCaptures(source: string, pattern: RegExp): string[] {
  return [...source.matchAll(pattern)].map(([, capture = '']) => capture);
}

function listInterfaceMembers(relativePath: string, interfaceName: string): ts.TypeElement[] {
  return ts
    .createSourceFile(relativePath, readSource(relativePath), ts.ScriptTarget.Latest, true)
    .statements.filter(ts.isInterfaceDeclaration)
    .filter(({ name }) => name.text === interfaceName)
    .flatMap(({ members }) => [...members]);
}

/** Each signature has the form "name(firstParameter, secondParameter)". */
function listSwiftSignatures(source: string): string[] {
  return [...source.matchAll(/AsyncFunction\("(\w+)"\) \{\s*\((.*?)\)/gs)].map(
    ([, name, parameters = '']) => `${name}(${listCaptures(parameters, /(\w+):/g).join(', ')})`,
  );
}

function formatSignature({ name, parameters }: ts.MethodSignature): string {
  return `${name.getText()}(${parameters.map((parameter) => parameter.name.getText()).join(', ')})`;
}

describe.each(MODULES)('$moduleName', (contract) => {
  const swiftSource = readSource(contract.swiftPath);
  const eventNames = listInterfaceMembers(contract.declarationPath, contract.eventsInterface).map(
    ({ name }) => name?.getText(),
  );

  it('is loaded under the name that Swift registers', () => {
    const [registeredName] = listCaptures(swiftSource, /\bName\("(\w+)"\)/g);
    expect(readSource(contract.loaderPath)).toContain(`('${registeredName}')`);
  });

  it('declares the same functions and parameters in Swift and TypeScript', () => {
    const signatures = listInterfaceMembers(contract.declarationPath, contract.functionsInterface)
      .filter(ts.isMethodSignature)
      .filter(({ name }) => name.getText() !== 'addListener')
      .map(formatSignature);
    expect(listSwiftSignatures(swiftSource)).toEqual(signatures);
  });

  it('declares the same events in Swift and TypeScript', () => {
    const [eventList = ''] = listCaptures(swiftSource, /\bEvents\((.*?)\)/gs);
    expect(listCaptures(eventList, /"(\w+)"/g)).toEqual(eventNames);
  });

  it('sends every declared event and no other', () => {
    expect(listCaptures(swiftSource, /sendEvent\(\s*"(\w+)"/g)).toEqual(eventNames);
  });
});
