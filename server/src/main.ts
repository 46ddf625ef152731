import { productionConfigSchema } from './config';
import { buildServer } from './http/buildServer';
import { createChatCompletionsModel } from './model/chatCompletionsModel';
import { runServer } from './runServer';

void runServer(productionConfigSchema, (config) =>
  buildServer(config, createChatCompletionsModel(config)),
);
