/** @typedef {import('./schema').components['schemas']} Schemas */
/** @typedef {import('./createHttp').Http} Http */

/** @type {(http: Http, params: object) => Promise<Schemas['Page_MemberResponse_']>} */
export const listMembers = (http, params) => http.get('members', params);

/** @type {(http: Http, body: Schemas['MemberInvitation']) => Promise<Schemas['MemberResponse']>} */
export const inviteMember = (http, body) => http.post('members', body);

/** @type {(http: Http, memberId: string) => Promise<Schemas['MemberResponse']>} */
export const resendInvitation = (http, memberId) => http.post(`members/${memberId}/resend`);

/** @type {(http: Http, body: Schemas['LinkCredentials']) => Promise<Schemas['MemberResponse']>} */
export const acceptInvitation = (http, body) => http.post('/invitations/accept', body);

/** @type {(http: Http, update: { id: string } & Schemas['RoleUpdate']) => Promise<Schemas['MemberResponse']>} */
export const changeMemberRole = (http, { id, role }) => http.patch(`members/${id}`, { role });

/** @type {(http: Http, memberId: string) => Promise<void>} */
export const removeMember = (http, memberId) => http.delete(`members/${memberId}`);

/** @type {(http: Http, body: Schemas['ProfileUpdate']) => Promise<Schemas['MemberResponse']>} */
export const updateProfile = (http, body) => http.patch('members/me', body);
