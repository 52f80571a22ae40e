import type { ServerContext } from '../../context';
import { ApiError } from '../../http/api-error';
import type { PaymentProvider } from '../../ports/payment-provider';

export function requirePaymentProvider({ paymentProvider }: ServerContext): PaymentProvider {
  if (paymentProvider === null) throw new ApiError('PAYMENT_UNAVAILABLE', 'no payment provider is configured');
  return paymentProvider;
}

/** Runs `sendRequest` and reports any failure of the provider as PAYMENT_UNAVAILABLE. */
export async function callPaymentProvider<Result>(
  context: ServerContext,
  sendRequest: (provider: PaymentProvider) => Promise<Result>,
): Promise<Result> {
  const provider = requirePaymentProvider(context);
  try {
    return await sendRequest(provider);
  } catch (error) {
    context.logger.warn({ err: error }, 'payment provider request failed');
    throw new ApiError('PAYMENT_UNAVAILABLE', 'the payment provider failed or timed out');
  }
}
