import {
  profileEditSchema,
  profileSchema,
  pushTokenSchema,
  type Profile,
  type ProfileEdit,
  type PushToken,
} from '@dpr/domain/wire/account';
import { Body, Controller } from '@nestjs/common';
import { Endpoint, Who, type Caller, type Done } from '../common/endpoint.js';
import { DeletionService } from './deletion.service.js';
import { ProfilesService } from './profiles.service.js';

@Controller('me')
export class ProfileController {
  constructor(
    private readonly profiles: ProfilesService,
    private readonly deletion: DeletionService,
  ) {}

  @Endpoint('GET', '', { for: 'user', summary: 'Your profile', returns: profileSchema })
  find(@Who() caller: Caller): Promise<Profile> {
    return this.profiles.find(caller.id);
  }

  @Endpoint('PATCH', '', {
    for: 'user',
    summary: 'Change your name or phone',
    returns: profileSchema,
  })
  edit(
    @Who() caller: Caller,
    @Body({ schema: profileEditSchema }) changes: ProfileEdit,
  ): Promise<Profile> {
    return this.profiles.edit(caller.id, changes);
  }

  @Endpoint('DELETE', '', { for: 'user', summary: 'Anonymise your account' })
  async delete(@Who() caller: Caller): Promise<Done> {
    await this.deletion.delete(caller);
    return {};
  }

  @Endpoint('PUT', 'push-token', { for: 'user', summary: 'Store your push token' })
  async setPushToken(
    @Who() caller: Caller,
    @Body({ schema: pushTokenSchema }) { token }: PushToken,
  ): Promise<Done> {
    await this.profiles.edit(caller.id, { push_token: token });
    return {};
  }
}
