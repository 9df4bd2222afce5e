import swagger from '@fastify/swagger';
import fastJson from 'fast-json-stringify';
import fastifyPlugin from 'fastify-plugin';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { parseInput } from '../http/parseInput.js';

const schemas = async app => {
    app.setValidatorCompiler(
        ({ schema }) =>
            input =>
                parseInput(schema, input),
    );

    // A response schema is the list of fields that may leave. Compiling on first use keeps the start quick.
    app.setSerializerCompiler(({ schema }) => {
        let stringify;
        return payload => {
            stringify ??= fastJson(z.toJSONSchema(schema, { target: 'openapi-3.0', unrepresentable: 'any' }));
            // As text it would be encoded twice: to be measured, and to be sent.
            return Buffer.from(stringify(payload));
        };
    });

    await app.register(swagger, {
        openapi: {
            info: { title: 'Damson', version: '1.0.0' },
            components: { securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } } },
            security: [{ accessToken: [] }],
        },
        transform: document =>
            jsonSchemaTransform(
                document.route.config?.public
                    ? { ...document, schema: { ...document.schema, security: [] } }
                    : document,
            ),
    });
};

export default fastifyPlugin(schemas, { name: 'schemas' });
