import {
  loginSchema,
  sessionSchema,
  signupSchema,
  type Login,
  type Session,
  type Signup,
} from '@dpr/domain/wire/account';
import { Body, Controller, Ip } from '@nestjs/common';
import { Endpoint, Who, type Caller, type Done } from '../common/endpoint.js';
import { AuthService } from './auth.service.js';

@Controller('auth')
export class AuthController {
  constructor(private readonly auth: AuthService) {}

  @Endpoint('POST', 'signup', {
    for: 'anyone',
    summary: 'Create a passenger',
    returns: sessionSchema,
  })
  signUp(@Body({ schema: signupSchema }) signup: Signup, @Ip() address: string): Promise<Session> {
    return this.auth.signUp(signup, address);
  }

  @Endpoint('POST', 'login', { for: 'anyone', summary: 'Sign in', returns: sessionSchema })
  signIn(@Body({ schema: loginSchema }) login: Login, @Ip() address: string): Promise<Session> {
    return this.auth.signIn(login, address);
  }

  @Endpoint('POST', 'logout', { for: 'user', summary: 'Revoke the token and close its sockets' })
  async signOut(@Who() caller: Caller): Promise<Done> {
    await this.auth.signOut(caller);
    return {};
  }
}
