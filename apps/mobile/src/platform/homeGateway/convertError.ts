import { HomeError, type HomeErrorReason } from '@/domain/home/HomeError';
import { readNativeError } from '@/platform/readNativeError';

/** Keyed by the raw value of `HMError.Code`, whose case is named beside it. */
const ERROR_REASONS: Record<number, HomeErrorReason> = {
  2: 'notFound', // notFound
  4: 'unreachable', // accessoryNotReachable
  5: 'invalidValue', // readOnlyCharacteristic
  8: 'timedOut', // operationTimedOut
  9: 'unreachable', // accessoryPoweredOff
  10: 'notPermitted', // accessDenied
  14: 'busy', // accessoryIsBusy
  15: 'busy', // operationInProgress
  17: 'notPermitted', // insufficientPrivileges
  23: 'canceled', // operationCancelled
  25: 'emptyScene', // noActionsInActionSet
  26: 'emptyScene', // noRegisteredActionSets
  29: 'notPermitted', // roomForHomeCannotBeUpdated
  31: 'duplicateName', // objectWithSimilarNameExistsInHome
  33: 'duplicateName', // renameWithSimilarName
  35: 'invalidName', // nameContainsProhibitedCharacters
  36: 'invalidName', // nameDoesNotStartWithValidCharacters
  43: 'invalidValue', // invalidValueType
  44: 'invalidValue', // valueLowerThanMinimum
  45: 'invalidValue', // valueHigherThanMaximum
  46: 'invalidName', // stringLongerThanMaximum
  47: 'notPermitted', // homeAccessNotAuthorized
  51: 'invalidName', // stringShorterThanMinimum
  54: 'unreachable', // communicationFailure
  60: 'invalidName', // nameDoesNotEndWithValidCharacters
  63: 'sceneFailed', // actionSetExecutionFailed
  64: 'sceneFailed', // actionSetExecutionPartialSuccess
  65: 'busy', // actionSetExecutionInProgress
  78: 'unreachable', // networkUnavailable
  80: 'foregroundRequired', // missingEntitlement
  83: 'builtInScene', // cannotRemoveBuiltinActionSet
  88: 'unreachable', // bridgedAccessoryNotReachable
  91: 'noHub', // noHomeHub
  92: 'noHub', // noCompatibleHomeHub
  95: 'duplicateName', // objectWithSimilarNameExists
  100: 'timedOut', // timedOutWaitingForAccessory
  101: 'unreachable', // accessoryCommunicationFailure
};

const NOTIFICATION_ALREADY_ENABLED_CODE = 68;

/** Gives `NaN` for an error that does not come from HomeKit. */
function getHomeKitCode(error: unknown): number {
  return Number(/^ERR_HOMEKIT_(\d+)$/.exec(readNativeError(error).code)?.[1]);
}

export function isNotificationAlreadyEnabledError(error: unknown): boolean {
  return getHomeKitCode(error) === NOTIFICATION_ALREADY_ENABLED_CODE;
}

export function convertError(error: unknown): HomeError {
  const reason = ERROR_REASONS[getHomeKitCode(error)] ?? 'unknown';
  return new HomeError(reason, readNativeError(error).message);
}
