import { Controller, Get, Query } from '@nestjs/common';
import {
  directoryEntrySchema,
  directoryQuerySchema,
  pageSchema,
  publicVenueSchema,
  type DirectoryQuery,
} from '@roomtone/core';
import { Id, Public } from '../../access/rules';
import { Returns } from '../../http/openapi';
import { DirectoryService } from './directory.service';

@Controller('directory')
export class DirectoryController {
  constructor(private readonly directory: DirectoryService) {}

  @Get()
  @Public()
  @Returns(pageSchema(directoryEntrySchema))
  search(@Query({ schema: directoryQuerySchema }) query: DirectoryQuery) {
    return this.directory.search(query);
  }

  @Get(':id')
  @Public()
  @Returns(publicVenueSchema)
  read(@Id() id: string) {
    return this.directory.read(id);
  }
}
