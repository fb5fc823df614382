import type { Locale } from '@vault/domain';
import type { FastifyRequest } from 'fastify';
import type { Config } from '../config';
import { getRequestLocale } from '../http/request-locale';

interface Operator {
  name: string;
  address: string;
  email: string;
}

export interface PageContext {
  locale: Locale;
  origin: string;
  operator: Operator;
}

export function getPageContext(request: FastifyRequest, config: Config): PageContext {
  return {
    locale: getRequestLocale(request),
    origin: config.PUBLIC_URL,
    operator: {
      name: config.OPERATOR_NAME,
      address: config.OPERATOR_ADDRESS,
      email: config.OPERATOR_EMAIL,
    },
  };
}
