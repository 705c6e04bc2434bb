openapi: 3.0.3
info:
  title: Mithaq API
  version: 0.1.0
paths:
  /agent/cases:
    get:
      operationId: agent_cases_list
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - name: page_size
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 100
      - in: query
        name: queue
        schema:
          enum:
          - verification
          - payout_method
          - dispute
          - ticket
          - report
          type: string
          minLength: 1
        required: true
      tags:
      - agent
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedCaseList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /agent/cases/{case_id}:
    get:
      operationId: agent_cases_retrieve
      parameters:
      - in: path
        name: case_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - agent
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CaseDetail'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /agent/cases/{case_id}/claim:
    post:
      operationId: agent_cases_claim_create
      parameters:
      - in: path
        name: case_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - agent
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CaseDetail'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /agent/cases/{case_id}/dispute:
    get:
      operationId: agent_cases_dispute_retrieve
      parameters:
      - in: path
        name: case_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - agent
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CaseFile'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
    post:
      operationId: agent_cases_dispute_create
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
        required: true
      - in: path
        name: case_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - agent
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DisputeDecisionRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CaseDetail'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /agent/cases/{case_id}/dispute/chat:
    get:
      operationId: agent_cases_dispute_chat_list
      parameters:
      - in: path
        name: case_id
        schema:
          type: string
          format: uuid
        required: true
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - name: page_size
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 100
      tags:
      - agent
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedCaseChatMessageList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /agent/cases/{case_id}/dispute/files/{file_id}:
    get:
      operationId: agent_cases_dispute_files_retrieve
      parameters:
      - in: path
        name: case_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: file_id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: variant
        schema:
          type: string
          enum:
          - thumbnail
      tags:
      - agent
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            '*/*':
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /agent/cases/{case_id}/dispute/messages:
    post:
      operationId: agent_cases_dispute_messages_create
      parameters:
      - in: path
        name: case_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - agent
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DisputeAgentMessageRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /agent/cases/{case_id}/payout-method:
    get:
      operationId: agent_cases_payout_method_retrieve
      parameters:
      - in: path
        name: case_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - agent
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PayoutMethodCase'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
    post:
      operationId: agent_cases_payout_method_create
      parameters:
      - in: path
        name: case_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - agent
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ApprovalDecisionRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CaseDetail'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /agent/cases/{case_id}/report:
    get:
      operationId: agent_cases_report_retrieve
      parameters:
      - in: path
        name: case_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - agent
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReportCase'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
    post:
      operationId: agent_cases_report_create
      parameters:
      - in: path
        name: case_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - agent
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReportDecisionRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CaseDetail'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /agent/cases/{case_id}/report/files/{file_id}:
    get:
      operationId: agent_cases_report_files_retrieve
      parameters:
      - in: path
        name: case_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: file_id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: variant
        schema:
          type: string
          enum:
          - thumbnail
      tags:
      - agent
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            '*/*':
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /agent/cases/{case_id}/sanctions:
    get:
      operationId: agent_cases_sanctions_list
      parameters:
      - in: path
        name: case_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - agent
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Sanction'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /agent/cases/{case_id}/sanctions/{sanction_id}/reverse:
    post:
      operationId: agent_cases_sanctions_reverse_create
      parameters:
      - in: path
        name: case_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: sanction_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - agent
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReversalInputRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Sanction'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /agent/cases/{case_id}/ticket:
    get:
      operationId: agent_cases_ticket_retrieve
      parameters:
      - in: path
        name: case_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - agent
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TicketCase'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
    post:
      operationId: agent_cases_ticket_create
      parameters:
      - in: path
        name: case_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - agent
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TicketAnswerRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CaseDetail'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /agent/cases/{case_id}/ticket/files/{file_id}:
    get:
      operationId: agent_cases_ticket_files_retrieve
      parameters:
      - in: path
        name: case_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: file_id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: variant
        schema:
          type: string
          enum:
          - thumbnail
      tags:
      - agent
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            '*/*':
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /agent/cases/{case_id}/unclaim:
    post:
      operationId: agent_cases_unclaim_create
      parameters:
      - in: path
        name: case_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - agent
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CaseDetail'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /agent/cases/{case_id}/verification:
    get:
      operationId: agent_cases_verification_retrieve
      parameters:
      - in: path
        name: case_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - agent
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/VerificationCase'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
    post:
      operationId: agent_cases_verification_create
      parameters:
      - in: path
        name: case_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - agent
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ApprovalDecisionRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CaseDetail'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /agent/queues:
    get:
      operationId: agent_queues_list
      tags:
      - agent
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/QueueSummary'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /amendments/{amendment_id}/accept:
    post:
      operationId: amendments_accept_create
      parameters:
      - in: path
        name: amendment_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - amendments
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ContractDetail'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /amendments/{amendment_id}/decline:
    post:
      operationId: amendments_decline_create
      parameters:
      - in: path
        name: amendment_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - amendments
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ContractDetail'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /amendments/{amendment_id}/retract:
    post:
      operationId: amendments_retract_create
      parameters:
      - in: path
        name: amendment_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - amendments
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ContractDetail'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /auth/login:
    post:
      operationId: auth_login_create
      description: Ignores the Authorization header, which can hold an expired token.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EmailSignInRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /auth/logout:
    post:
      operationId: auth_logout_create
      description: Ignores the Authorization header, which can hold an expired token.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshTokenRequest'
        required: true
      security:
      - {}
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /auth/logout-all:
    post:
      operationId: auth_logout_all_create
      tags:
      - auth
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /auth/otp/register:
    post:
      operationId: auth_otp_register_create
      description: Ignores the Authorization header, which can hold an expired token.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PhoneRegistrationRequest'
        required: true
      security:
      - {}
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /auth/otp/request:
    post:
      operationId: auth_otp_request_create
      description: Ignores the Authorization header, which can hold an expired token.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignInCodeRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SentCode'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /auth/otp/verify:
    post:
      operationId: auth_otp_verify_create
      description: A number without an account gets 202, and continues at /auth/otp/register.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PhoneVerificationRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        '202':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PendingRegistration'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /auth/password-reset/request:
    post:
      operationId: auth_password_reset_request_create
      description: Ignores the Authorization header, which can hold an expired token.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EmailRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SentCode'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /auth/password-reset/verify:
    post:
      operationId: auth_password_reset_verify_create
      description: Ignores the Authorization header, which can hold an expired token.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordResetRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /auth/refresh:
    post:
      operationId: auth_refresh_create
      description: Ignores the Authorization header, which can hold an expired token.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshTokenRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TokenPair'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /auth/register:
    post:
      operationId: auth_register_create
      description: Ignores the Authorization header, which can hold an expired token.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EmailRegistrationRequest'
        required: true
      security:
      - {}
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /avatars/{avatar_id}:
    get:
      operationId: avatars_retrieve
      parameters:
      - in: path
        name: avatar_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - avatars
      security:
      - {}
      responses:
        '200':
          content:
            image/webp:
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /billing-details:
    get:
      operationId: billing_details_retrieve
      tags:
      - billing-details
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BillingDetails'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
    put:
      operationId: billing_details_update
      tags:
      - billing-details
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BillingDetailsRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BillingDetails'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /blocks:
    get:
      operationId: blocks_list
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - name: page_size
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 100
      tags:
      - blocks
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedBlockList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /blocks/{user_id}:
    get:
      operationId: blocks_retrieve
      parameters:
      - in: path
        name: user_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - blocks
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BlockState'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
    put:
      operationId: blocks_update
      parameters:
      - in: path
        name: user_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - blocks
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BlockState'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
    delete:
      operationId: blocks_destroy
      parameters:
      - in: path
        name: user_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - blocks
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BlockState'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /categories:
    get:
      operationId: categories_list
      tags:
      - categories
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Category'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /chats:
    get:
      operationId: chats_list
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - name: page_size
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 100
      tags:
      - chats
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedChatList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
    post:
      operationId: chats_create
      description: Return the proposal's chat, which the first call creates.
      tags:
      - chats
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/OpenChatRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Chat'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /chats/{id}:
    get:
      operationId: chats_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - chats
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Chat'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /chats/{id}/files/{file_id}:
    get:
      operationId: chats_files_retrieve
      parameters:
      - in: path
        name: file_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: variant
        schema:
          type: string
          enum:
          - thumbnail
      tags:
      - chats
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            '*/*':
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /chats/{id}/messages:
    get:
      operationId: chats_messages_list
      parameters:
      - in: query
        name: after_seq
        schema:
          type: integer
          minimum: 0
      - in: query
        name: before_seq
        schema:
          type: integer
          minimum: 0
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - name: page_size
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 100
      tags:
      - chats
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedMessageList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /chats/unread:
    get:
      operationId: chats_unread_retrieve
      tags:
      - chats
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UnreadMessages'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /contracts:
    get:
      operationId: contracts_list
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - name: page_size
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 100
      - in: query
        name: role
        schema:
          enum:
          - employer
          - freelancer
          type: string
          minLength: 1
      - in: query
        name: status
        schema:
          type: array
          items:
            enum:
            - awaiting_payment
            - active
            - paused
            - disputed
            - completed
            - cancelled
            type: string
      tags:
      - contracts
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedContractSummaryList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /contracts/{contract_id}:
    get:
      operationId: contracts_retrieve
      parameters:
      - in: path
        name: contract_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - contracts
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ContractDetail'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /contracts/{contract_id}/end:
    post:
      operationId: contracts_end_create
      parameters:
      - in: path
        name: contract_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - contracts
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ContractDetail'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /contracts/{contract_id}/end-hourly:
    post:
      operationId: contracts_end_hourly_create
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
        required: true
      - in: path
        name: contract_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - contracts
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /contracts/{contract_id}/pause:
    post:
      operationId: contracts_pause_create
      parameters:
      - in: path
        name: contract_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - contracts
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /contracts/{contract_id}/propose-milestone:
    post:
      operationId: contracts_propose_milestone_create
      parameters:
      - in: path
        name: contract_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - contracts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ProposeMilestoneRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ContractDetail'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /contracts/{contract_id}/resume:
    post:
      operationId: contracts_resume_create
      parameters:
      - in: path
        name: contract_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - contracts
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /contracts/{contract_id}/reviews:
    get:
      operationId: contracts_reviews_retrieve
      parameters:
      - in: path
        name: contract_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - contracts
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ContractReviews'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
    post:
      operationId: contracts_reviews_create
      parameters:
      - in: path
        name: contract_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - contracts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReviewInputRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ContractReviews'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /contracts/{contract_id}/start-timer:
    post:
      operationId: contracts_start_timer_create
      parameters:
      - in: path
        name: contract_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - contracts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/StartTimerRequest'
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /contracts/{contract_id}/stop-timer:
    post:
      operationId: contracts_stop_timer_create
      parameters:
      - in: path
        name: contract_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - contracts
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /contracts/{contract_id}/time-entries:
    post:
      operationId: contracts_time_entries_create
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
        required: true
      - in: path
        name: contract_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - contracts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ManualEntryRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /contracts/{contract_id}/timesheet:
    get:
      operationId: contracts_timesheet_retrieve
      parameters:
      - in: path
        name: contract_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - contracts
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Timesheet'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /contracts/{contract_id}/weeks:
    get:
      operationId: contracts_weeks_list
      parameters:
      - in: path
        name: contract_id
        schema:
          type: string
          format: uuid
        required: true
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - name: page_size
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 100
      tags:
      - contracts
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedWeekSummaryList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /contracts/{id}/checkout:
    get:
      operationId: contracts_checkout_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: milestone_id
        schema:
          type: string
          format: uuid
        description: Absent for an hourly top-up.
      tags:
      - contracts
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Checkout'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /contracts/{id}/payments:
    get:
      operationId: contracts_payments_list
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - name: page_size
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 100
      tags:
      - contracts
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedPaymentList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
    post:
      operationId: contracts_payments_create
      description: 'A declined payment is recorded too: the reply''s status holds
        the outcome.'
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - contracts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/FundingRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Payment'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /dashboard:
    get:
      operationId: dashboard_retrieve
      parameters:
      - in: query
        name: role
        schema:
          enum:
          - employer
          - freelancer
          type: string
          minLength: 1
        required: true
      tags:
      - dashboard
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Dashboard'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /dashboard/earnings:
    get:
      operationId: dashboard_earnings_list
      tags:
      - dashboard
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/MonthlyEarnings'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /devices:
    post:
      operationId: devices_create
      tags:
      - devices
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DeviceRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /devices/unregister:
    post:
      operationId: devices_unregister_create
      description: The push token is the credential, so this works after the session
        has ended.
      tags:
      - devices
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DeviceTokenRequest'
        required: true
      security:
      - {}
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /disputes/{dispute_id}:
    get:
      operationId: disputes_retrieve
      parameters:
      - in: path
        name: dispute_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - disputes
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Dispute'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /disputes/{dispute_id}/files/{file_id}:
    get:
      operationId: disputes_files_retrieve
      parameters:
      - in: path
        name: dispute_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: file_id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: variant
        schema:
          type: string
          enum:
          - thumbnail
      tags:
      - disputes
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            '*/*':
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /disputes/{dispute_id}/messages:
    post:
      operationId: disputes_messages_create
      parameters:
      - in: path
        name: dispute_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - disputes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DisputeStatementRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Dispute'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /documents:
    get:
      operationId: documents_list
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - name: page_size
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 100
      tags:
      - documents
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedDocumentSummaryList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /documents/{document_id}:
    get:
      operationId: documents_retrieve
      parameters:
      - in: path
        name: document_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - documents
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DocumentDetail'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /documents/{document_id}/printable:
    get:
      operationId: documents_printable_retrieve
      parameters:
      - in: path
        name: document_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - documents
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PrintableDocument'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /employers/{user_id}:
    get:
      operationId: employers_retrieve
      parameters:
      - in: path
        name: user_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - employers
      security:
      - jwtAuth: []
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/EmployerProfile'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /files:
    post:
      operationId: files_create
      tags:
      - files
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/UploadRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Attachment'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /files/{file_id}:
    get:
      operationId: files_retrieve
      parameters:
      - in: path
        name: file_id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: variant
        schema:
          type: string
          enum:
          - thumbnail
      tags:
      - files
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            '*/*':
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /freelancers:
    get:
      operationId: freelancers_list
      parameters:
      - in: query
        name: country
        schema:
          type: string
          minLength: 1
      - in: query
        name: currency
        schema:
          enum:
          - SAR
          - AED
          - EGP
          - USD
          type: string
          minLength: 1
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: is_verified
        schema:
          type: boolean
        description: False does not filter.
      - name: page_size
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 100
      - in: query
        name: rate_max
        schema:
          type: string
          minLength: 1
      - in: query
        name: rate_min
        schema:
          type: string
          minLength: 1
      - in: query
        name: rating_min
        schema:
          type: string
          format: decimal
          pattern: ^-?\d{0,1}(?:\.\d{0,1})?$
      - in: query
        name: search
        schema:
          type: string
          maxLength: 200
      - in: query
        name: skill
        schema:
          type: string
          maxLength: 40
      tags:
      - freelancers
      security:
      - jwtAuth: []
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedFreelancerCardList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /freelancers/{user_id}:
    get:
      operationId: freelancers_retrieve
      parameters:
      - in: path
        name: user_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - freelancers
      security:
      - jwtAuth: []
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FreelancerProfile'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /health:
    get:
      operationId: health_retrieve
      tags:
      - health
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /invitations:
    get:
      operationId: invitations_list
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - name: page_size
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 100
      tags:
      - invitations
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedInvitationList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
    post:
      operationId: invitations_create
      tags:
      - invitations
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/InvitationInputRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /invitations/{invitation_id}/decline:
    post:
      operationId: invitations_decline_create
      parameters:
      - in: path
        name: invitation_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - invitations
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /invitations/jobs:
    get:
      operationId: invitations_jobs_list
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: freelancer_id
        schema:
          type: string
          format: uuid
        required: true
      - name: page_size
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 100
      tags:
      - invitations
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedInvitableJobList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /jobs:
    get:
      operationId: jobs_list
      parameters:
      - in: query
        name: budget_max
        schema:
          type: string
          minLength: 1
      - in: query
        name: budget_min
        schema:
          type: string
          minLength: 1
      - in: query
        name: budget_type
        schema:
          enum:
          - fixed
          - hourly
          type: string
          minLength: 1
      - in: query
        name: category_id
        schema:
          type: string
          format: uuid
      - in: query
        name: currency
        schema:
          enum:
          - SAR
          - AED
          - EGP
          - USD
          type: string
          minLength: 1
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: employer_id
        schema:
          type: string
          format: uuid
      - name: page_size
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 100
      - in: query
        name: posted_within_days
        schema:
          type: integer
          maximum: 365
          minimum: 1
      - in: query
        name: search
        schema:
          type: string
          maxLength: 200
      tags:
      - jobs
      security:
      - jwtAuth: []
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedJobCardList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
    post:
      operationId: jobs_create
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
      tags:
      - jobs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/JobInputRequest'
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Job'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /jobs/{job_id}:
    get:
      operationId: jobs_retrieve
      parameters:
      - in: path
        name: job_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - jobs
      security:
      - jwtAuth: []
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Job'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
    put:
      operationId: jobs_update
      parameters:
      - in: path
        name: job_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - jobs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/JobInputRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Job'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
    delete:
      operationId: jobs_destroy
      parameters:
      - in: path
        name: job_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - jobs
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /jobs/{job_id}/attachments/{file_id}:
    get:
      operationId: jobs_attachments_retrieve
      parameters:
      - in: path
        name: file_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: job_id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: variant
        schema:
          type: string
          enum:
          - thumbnail
      tags:
      - jobs
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            '*/*':
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /jobs/{job_id}/close:
    post:
      operationId: jobs_close_create
      parameters:
      - in: path
        name: job_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - jobs
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Job'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /jobs/{job_id}/proposals:
    get:
      operationId: jobs_proposals_list
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: group
        schema:
          enum:
          - active
          - shortlisted
          - declined
          type: string
          default: active
          minLength: 1
      - in: path
        name: job_id
        schema:
          type: string
          format: uuid
        required: true
      - name: page_size
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 100
      - in: query
        name: sort
        schema:
          enum:
          - newest
          - price
          - rating
          type: string
          default: newest
          minLength: 1
      tags:
      - jobs
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedProposalList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
    post:
      operationId: jobs_proposals_create
      parameters:
      - in: path
        name: job_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - jobs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ProposalTermsRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Proposal'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /jobs/{job_id}/proposals/eligibility:
    get:
      operationId: jobs_proposals_eligibility_retrieve
      parameters:
      - in: path
        name: job_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - jobs
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ProposalEligibility'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /jobs/{job_id}/proposals/summary:
    get:
      operationId: jobs_proposals_summary_retrieve
      parameters:
      - in: path
        name: job_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - jobs
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/JobProposalsSummary'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /jobs/mine:
    get:
      operationId: jobs_mine_list
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - name: page_size
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 100
      - in: query
        name: status
        schema:
          enum:
          - draft
          - open
          - closed
          - filled
          type: string
          default: open
          minLength: 1
      tags:
      - jobs
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedJobCardList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /jobs/mine/counts:
    get:
      operationId: jobs_mine_counts_retrieve
      tags:
      - jobs
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/JobCounts'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /jobs/recommended:
    get:
      operationId: jobs_recommended_list
      parameters:
      - in: query
        name: budget_max
        schema:
          type: string
          minLength: 1
      - in: query
        name: budget_min
        schema:
          type: string
          minLength: 1
      - in: query
        name: budget_type
        schema:
          enum:
          - fixed
          - hourly
          type: string
          minLength: 1
      - in: query
        name: category_id
        schema:
          type: string
          format: uuid
      - in: query
        name: currency
        schema:
          enum:
          - SAR
          - AED
          - EGP
          - USD
          type: string
          minLength: 1
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: employer_id
        schema:
          type: string
          format: uuid
      - name: page_size
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 100
      - in: query
        name: posted_within_days
        schema:
          type: integer
          maximum: 365
          minimum: 1
      - in: query
        name: search
        schema:
          type: string
          maxLength: 200
      tags:
      - jobs
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedJobCardList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /legal/acceptance:
    get:
      operationId: legal_acceptance_retrieve
      tags:
      - legal
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TermsStatus'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
    post:
      operationId: legal_acceptance_create
      tags:
      - legal
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TermsAcceptanceRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TermsStatus'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /legal/pages/{slug}:
    get:
      operationId: legal_pages_retrieve
      parameters:
      - in: query
        name: locale
        schema:
          enum:
          - ar
          - en
          type: string
          default: ar
          minLength: 1
      - in: path
        name: slug
        schema:
          type: string
        required: true
      tags:
      - legal
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LegalPage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /me:
    get:
      operationId: me_retrieve
      tags:
      - me
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
    patch:
      operationId: me_partial_update
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedUserUpdateRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /me/avatar:
    put:
      operationId: me_avatar_update
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AvatarInputRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
    delete:
      operationId: me_avatar_destroy
      tags:
      - me
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /me/confirmation-code:
    post:
      operationId: me_confirmation_code_create
      tags:
      - me
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SentCode'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /me/deletion:
    get:
      operationId: me_deletion_retrieve
      tags:
      - me
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeletionStatus'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
    post:
      operationId: me_deletion_create
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/IdentityConfirmationRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeletionStatus'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
    delete:
      operationId: me_deletion_destroy
      tags:
      - me
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeletionStatus'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /me/email-verification/request:
    post:
      operationId: me_email_verification_request_create
      tags:
      - me
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SentCode'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /me/email-verification/verify:
    post:
      operationId: me_email_verification_verify_create
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CodeRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /me/email/request:
    post:
      operationId: me_email_request_create
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EmailChangeRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SentCode'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /me/email/verify:
    post:
      operationId: me_email_verify_create
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EmailVerificationRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /me/export:
    get:
      operationId: me_export_retrieve
      tags:
      - me
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: object
                additionalProperties: {}
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /me/password:
    post:
      operationId: me_password_create
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordChangeRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /me/phone/request:
    post:
      operationId: me_phone_request_create
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PhoneChangeRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SentCode'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /me/phone/verify:
    post:
      operationId: me_phone_verify_create
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PhoneVerificationRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /me/profile:
    put:
      operationId: me_profile_update
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ProfileInputRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FreelancerProfile'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /milestones/{milestone_id}/approve:
    post:
      operationId: milestones_approve_create
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
        required: true
      - in: path
        name: milestone_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - milestones
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ContractDetail'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /milestones/{milestone_id}/dispute:
    get:
      operationId: milestones_dispute_retrieve
      parameters:
      - in: path
        name: milestone_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - milestones
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DisputeTerms'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
    post:
      operationId: milestones_dispute_create
      parameters:
      - in: path
        name: milestone_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - milestones
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/OpenDisputeRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Dispute'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /milestones/{milestone_id}/drop:
    post:
      operationId: milestones_drop_create
      parameters:
      - in: path
        name: milestone_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - milestones
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ContractDetail'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /milestones/{milestone_id}/propose-due-date:
    post:
      operationId: milestones_propose_due_date_create
      parameters:
      - in: path
        name: milestone_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - milestones
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ProposeDueDateRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ContractDetail'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /milestones/{milestone_id}/refund:
    post:
      operationId: milestones_refund_create
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
        required: true
      - in: path
        name: milestone_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - milestones
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ContractDetail'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /milestones/{milestone_id}/request-cancellation:
    post:
      operationId: milestones_request_cancellation_create
      parameters:
      - in: path
        name: milestone_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - milestones
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MilestoneReasonRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ContractDetail'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /milestones/{milestone_id}/request-changes:
    post:
      operationId: milestones_request_changes_create
      parameters:
      - in: path
        name: milestone_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - milestones
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MilestoneReasonRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ContractDetail'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /milestones/{milestone_id}/submit:
    post:
      operationId: milestones_submit_create
      parameters:
      - in: path
        name: milestone_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - milestones
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SubmitWorkRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ContractDetail'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /notification-settings:
    get:
      operationId: notification_settings_retrieve
      tags:
      - notification-settings
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NotificationSettings'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
    patch:
      operationId: notification_settings_partial_update
      tags:
      - notification-settings
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedNotificationSettingsRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NotificationSettings'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /notifications:
    get:
      operationId: notifications_list
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - name: page_size
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 100
      tags:
      - notifications
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedNotificationList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /notifications/{notification_id}/read:
    post:
      operationId: notifications_read_create
      parameters:
      - in: path
        name: notification_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - notifications
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /notifications/read-all:
    post:
      operationId: notifications_read_all_create
      tags:
      - notifications
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /notifications/unread-count:
    get:
      operationId: notifications_unread_count_retrieve
      tags:
      - notifications
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UnreadNotificationCount'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /payments/{id}/cancel:
    post:
      operationId: payments_cancel_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - payments
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Payment'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /payments/{id}/check:
    post:
      operationId: payments_check_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - payments
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Payment'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /payout-methods:
    get:
      operationId: payout_methods_list
      tags:
      - payout-methods
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/PayoutMethod'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
    post:
      operationId: payout_methods_create
      tags:
      - payout-methods
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewPayoutMethodRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PayoutMethod'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /payout-methods/{method_id}:
    delete:
      operationId: payout_methods_destroy
      parameters:
      - in: path
        name: method_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - payout-methods
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /payout-methods/check:
    post:
      operationId: payout_methods_check_create
      description: Validate an account's details, so that a typing error does not
        use up a one-time code.
      tags:
      - payout-methods
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PayoutAccountRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /payout-methods/ewallets:
    get:
      operationId: payout_methods_ewallets_list
      tags:
      - payout-methods
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Ewallet'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /portfolio-items:
    post:
      operationId: portfolio_items_create
      tags:
      - portfolio-items
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PortfolioItemInputRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PortfolioItem'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /portfolio-items/{item_id}:
    put:
      operationId: portfolio_items_update
      parameters:
      - in: path
        name: item_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - portfolio-items
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PortfolioItemInputRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PortfolioItem'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
    delete:
      operationId: portfolio_items_destroy
      parameters:
      - in: path
        name: item_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - portfolio-items
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /portfolio-items/{item_id}/images/{file_id}:
    get:
      operationId: portfolio_items_images_retrieve
      parameters:
      - in: path
        name: file_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: item_id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: variant
        schema:
          type: string
          enum:
          - thumbnail
      tags:
      - portfolio-items
      security:
      - jwtAuth: []
      - {}
      responses:
        '200':
          content:
            '*/*':
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /portfolio-items/{item_id}/move-to-front:
    post:
      operationId: portfolio_items_move_to_front_create
      parameters:
      - in: path
        name: item_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - portfolio-items
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /proposals:
    get:
      operationId: proposals_list
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - name: page_size
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 100
      - in: query
        name: status
        schema:
          enum:
          - submitted
          - withdrawn
          - declined
          - hired
          type: string
          minLength: 1
      tags:
      - proposals
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedProposalList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /proposals/{id}/checkout:
    get:
      operationId: proposals_checkout_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: proposal_version
        schema:
          type: integer
        description: The version that the employer saw.
        required: true
      tags:
      - proposals
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Checkout'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /proposals/{id}/hire:
    post:
      operationId: proposals_hire_create
      description: 'A declined payment is recorded too: the reply''s status holds
        the outcome.'
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - proposals
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/HireRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Payment'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /proposals/{proposal_id}:
    get:
      operationId: proposals_retrieve
      parameters:
      - in: path
        name: proposal_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - proposals
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Proposal'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
    put:
      operationId: proposals_update
      parameters:
      - in: path
        name: proposal_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - proposals
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ProposalTermsRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Proposal'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /proposals/{proposal_id}/decline:
    post:
      operationId: proposals_decline_create
      parameters:
      - in: path
        name: proposal_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - proposals
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Proposal'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /proposals/{proposal_id}/shortlist:
    post:
      operationId: proposals_shortlist_create
      parameters:
      - in: path
        name: proposal_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - proposals
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Proposal'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /proposals/{proposal_id}/unshortlist:
    post:
      operationId: proposals_unshortlist_create
      parameters:
      - in: path
        name: proposal_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - proposals
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Proposal'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /proposals/{proposal_id}/withdraw:
    post:
      operationId: proposals_withdraw_create
      parameters:
      - in: path
        name: proposal_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - proposals
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Proposal'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /proposals/preview:
    post:
      operationId: proposals_preview_create
      tags:
      - proposals
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EarningsPreviewRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ProposalEarnings'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /reports:
    post:
      operationId: reports_create
      tags:
      - reports
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReportInputRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /reviews:
    get:
      operationId: reviews_list
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - name: page_size
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 100
      - in: query
        name: role
        schema:
          enum:
          - employer
          - freelancer
          type: string
          minLength: 1
        description: The role in which the user was rated.
        required: true
      - in: query
        name: user_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - reviews
      security:
      - jwtAuth: []
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedReviewList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /sanctions:
    get:
      operationId: sanctions_list
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - name: page_size
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 100
      tags:
      - sanctions
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedSanctionList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /sanctions/{sanction_id}:
    get:
      operationId: sanctions_retrieve
      parameters:
      - in: path
        name: sanction_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sanctions
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Sanction'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /saved-searches:
    get:
      operationId: saved_searches_list
      tags:
      - saved-searches
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/SavedSearch'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
    post:
      operationId: saved_searches_create
      tags:
      - saved-searches
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/JobFiltersRequest'
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SavedSearch'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /saved-searches/{search_id}:
    put:
      operationId: saved_searches_update
      parameters:
      - in: path
        name: search_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - saved-searches
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SearchAlertsRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SavedSearch'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
    delete:
      operationId: saved_searches_destroy
      parameters:
      - in: path
        name: search_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - saved-searches
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /saved/freelancers:
    get:
      operationId: saved_freelancers_list
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - name: page_size
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 100
      tags:
      - saved
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedFreelancerCardList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /saved/freelancers/{item_id}:
    put:
      operationId: saved_freelancers_update
      parameters:
      - in: path
        name: item_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - saved
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
    delete:
      operationId: saved_freelancers_destroy
      parameters:
      - in: path
        name: item_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - saved
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /saved/ids:
    get:
      operationId: saved_ids_retrieve
      tags:
      - saved
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SavedIds'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /saved/jobs:
    get:
      operationId: saved_jobs_list
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - name: page_size
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 100
      tags:
      - saved
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedJobCardList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /saved/jobs/{item_id}:
    put:
      operationId: saved_jobs_update
      parameters:
      - in: path
        name: item_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - saved
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
    delete:
      operationId: saved_jobs_destroy
      parameters:
      - in: path
        name: item_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - saved
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /skills:
    get:
      operationId: skills_list
      tags:
      - skills
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/CatalogSkill'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /socket:
    get:
      operationId: socket_retrieve
      description: The WebSocket. Each frame is JSON text of the form `{event, data}`.
      tags:
      - socket
      security:
      - jwtAuth: []
      - {}
      responses:
        '101':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SocketEvents'
          description: The data of each event.
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /submissions/{submission_id}/files/{file_id}:
    get:
      operationId: submissions_files_retrieve
      parameters:
      - in: path
        name: file_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: submission_id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: variant
        schema:
          type: string
          enum:
          - thumbnail
      tags:
      - submissions
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            '*/*':
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /tickets:
    get:
      operationId: tickets_list
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - name: page_size
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 100
      tags:
      - tickets
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedTicketSummaryList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
    post:
      operationId: tickets_create
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
        required: true
      tags:
      - tickets
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TicketInputRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Ticket'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /tickets/{ticket_id}:
    get:
      operationId: tickets_retrieve
      parameters:
      - in: path
        name: ticket_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tickets
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Ticket'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /tickets/{ticket_id}/close:
    post:
      operationId: tickets_close_create
      parameters:
      - in: path
        name: ticket_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tickets
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Ticket'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /tickets/{ticket_id}/files/{file_id}:
    get:
      operationId: tickets_files_retrieve
      parameters:
      - in: path
        name: file_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: ticket_id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: variant
        schema:
          type: string
          enum:
          - thumbnail
      tags:
      - tickets
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            '*/*':
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /tickets/{ticket_id}/replies:
    post:
      operationId: tickets_replies_create
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
        required: true
      - in: path
        name: ticket_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tickets
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TicketReplyRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Ticket'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /time-entries/{entry_id}:
    put:
      operationId: time_entries_update
      parameters:
      - in: path
        name: entry_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - time-entries
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReduceEntryRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
    delete:
      operationId: time_entries_destroy
      parameters:
      - in: path
        name: entry_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - time-entries
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /timer:
    get:
      operationId: timer_retrieve
      tags:
      - timer
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TimerState'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /verification:
    get:
      operationId: verification_retrieve
      tags:
      - verification
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/VerificationState'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
    post:
      operationId: verification_create
      tags:
      - verification
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VerificationSubmissionRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/VerificationState'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /verification/images:
    post:
      operationId: verification_images_create
      tags:
      - verification
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/IdentityImageUploadRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /wallet:
    get:
      operationId: wallet_retrieve
      tags:
      - wallet
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Wallet'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /wallet/entries:
    get:
      operationId: wallet_entries_list
      parameters:
      - in: query
        name: currency
        schema:
          enum:
          - SAR
          - AED
          - EGP
          - USD
          type: string
          minLength: 1
        required: true
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - name: page_size
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 100
      tags:
      - wallet
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedWalletEntryList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /wallet/entries/{entry_id}:
    get:
      operationId: wallet_entries_retrieve
      parameters:
      - in: path
        name: entry_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - wallet
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WalletEntryDetail'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /wallet/statement:
    get:
      operationId: wallet_statement_retrieve
      parameters:
      - in: query
        name: currency
        schema:
          enum:
          - SAR
          - AED
          - EGP
          - USD
          type: string
          minLength: 1
        required: true
      - in: query
        name: start_date
        schema:
          type: string
          format: date
      tags:
      - wallet
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            text/csv:
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /weeks/{week_id}:
    get:
      operationId: weeks_retrieve
      parameters:
      - in: path
        name: week_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - weeks
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WeekDetail'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /weeks/{week_id}/approve:
    post:
      operationId: weeks_approve_create
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
        required: true
      - in: path
        name: week_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - weeks
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ApproveWeekRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /weeks/{week_id}/dispute:
    get:
      operationId: weeks_dispute_retrieve
      parameters:
      - in: path
        name: week_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - weeks
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DisputeTerms'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
    post:
      operationId: weeks_dispute_create
      parameters:
      - in: path
        name: week_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - weeks
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/OpenDisputeRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Dispute'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /weeks/{week_id}/query:
    post:
      operationId: weeks_query_create
      parameters:
      - in: path
        name: week_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - weeks
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/WeekTextRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /weeks/{week_id}/reply:
    post:
      operationId: weeks_reply_create
      parameters:
      - in: path
        name: week_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - weeks
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/WeekTextRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /withdrawals:
    post:
      operationId: withdrawals_create
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
        required: true
      tags:
      - withdrawals
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewWithdrawalRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Withdrawal'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /withdrawals/{withdrawal_id}:
    get:
      operationId: withdrawals_retrieve
      parameters:
      - in: path
        name: withdrawal_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - withdrawals
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Withdrawal'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /withdrawals/confirmation:
    post:
      operationId: withdrawals_confirmation_create
      description: |-
        Check the password or code that replaces the screen lock on a phone without one.

        It is a separate call because a code is single-use, and a withdrawal must be retryable.
      tags:
      - withdrawals
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/IdentityConfirmationRequest'
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /withdrawals/options:
    get:
      operationId: withdrawals_options_retrieve
      parameters:
      - in: query
        name: currency
        schema:
          enum:
          - SAR
          - AED
          - EGP
          - USD
          type: string
          minLength: 1
        required: true
      tags:
      - withdrawals
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WithdrawalOptions'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
components:
  schemas:
    Amendment:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        kind:
          $ref: '#/components/schemas/AmendmentKind'
        milestone_id:
          type: string
          format: uuid
          nullable: true
        title:
          type: string
          maxLength: 100
        amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
        due_date:
          type: string
          format: date
        reason:
          type: string
          maxLength: 2000
        created_at:
          type: string
          format: date-time
          readOnly: true
        allowed_actions:
          type: array
          items:
            $ref: '#/components/schemas/AmendmentAction'
          readOnly: true
      required:
      - allowed_actions
      - amount
      - created_at
      - due_date
      - id
      - kind
      - milestone_id
      - reason
      - title
    AmendmentAction:
      enum:
      - accept
      - refund
      - decline
      - retract
      type: string
    AmendmentKind:
      enum:
      - add_milestone
      - move_due_date
      - cancel_milestone
      type: string
    ApprovalDecisionRequest:
      type: object
      properties:
        outcome:
          $ref: '#/components/schemas/ApprovalOutcome'
        reason:
          type: string
          default: ''
          maxLength: 500
      required:
      - outcome
    ApprovalOutcome:
      enum:
      - approved
      - rejected
      type: string
    ApproveWeekRequest:
      type: object
      properties:
        expected_minutes:
          type: integer
          description: The total that the employer saw.
      required:
      - expected_minutes
    Attachment:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        content_type:
          type: string
        size:
          type: integer
        width:
          type: integer
          nullable: true
        height:
          type: integer
          nullable: true
        url:
          type: string
          description: Relative to the API's address.
        thumbnail_url:
          type: string
          nullable: true
      required:
      - content_type
      - height
      - id
      - name
      - size
      - thumbnail_url
      - url
      - width
    AuditAction:
      enum:
      - claimed
      - unclaimed
      - viewed
      - decided
      - restored
      - unsuspended
      type: string
    AuditRecord:
      type: object
      properties:
        id:
          type: string
          format: uuid
        action:
          $ref: '#/components/schemas/AuditAction'
        actor_name:
          type: string
        created_at:
          type: string
          format: date-time
      required:
      - action
      - actor_name
      - created_at
      - id
    AvatarInputRequest:
      type: object
      properties:
        file_id:
          type: string
          format: uuid
      required:
      - file_id
    BillingDetails:
      type: object
      properties:
        company_name:
          type: string
          maxLength: 120
        vat_number:
          type: string
          maxLength: 60
      required:
      - company_name
      - vat_number
    BillingDetailsRequest:
      type: object
      properties:
        company_name:
          type: string
          maxLength: 120
        vat_number:
          type: string
          maxLength: 60
      required:
      - company_name
      - vat_number
    Block:
      type: object
      properties:
        id:
          type: string
          format: uuid
        user:
          $ref: '#/components/schemas/UserSummary'
        created_at:
          type: string
          format: date-time
      required:
      - created_at
      - id
      - user
    BlockState:
      type: object
      properties:
        is_blocked:
          type: boolean
        has_running_contract:
          type: boolean
      required:
      - has_running_contract
      - is_blocked
    BudgetType:
      enum:
      - fixed
      - hourly
      type: string
    CardRequest:
      type: object
      properties:
        number:
          type: string
          minLength: 1
        expiry:
          type: string
          minLength: 1
          description: MM/YY
        security_code:
          type: string
          minLength: 1
        holder_name:
          type: string
          minLength: 1
          maxLength: 80
      required:
      - expiry
      - holder_name
      - number
      - security_code
    Case:
      type: object
      description: What every agent may see of a case, before claiming it.
      properties:
        id:
          type: string
          format: uuid
        queue:
          $ref: '#/components/schemas/CaseQueue'
        subject_id:
          type: string
          format: uuid
        requester:
          $ref: '#/components/schemas/UserSummary'
        counterparty:
          allOf:
          - $ref: '#/components/schemas/UserSummary'
          nullable: true
        agent_name:
          type: string
          nullable: true
        created_at:
          type: string
          format: date-time
        closed_at:
          type: string
          format: date-time
          nullable: true
        outcome:
          type: string
        reply_due_at:
          type: string
          format: date-time
          nullable: true
          readOnly: true
          description: Set only while the decision must wait for the counterparty's
            reply.
        allowed_actions:
          type: array
          items:
            $ref: '#/components/schemas/CaseAction'
          readOnly: true
      required:
      - agent_name
      - allowed_actions
      - closed_at
      - counterparty
      - created_at
      - id
      - outcome
      - queue
      - reply_due_at
      - requester
      - subject_id
    CaseAction:
      enum:
      - claim
      - unclaim
      - decide
      type: string
    CaseChatMessage:
      type: object
      properties:
        id:
          type: string
          format: uuid
        chat_id:
          type: string
          format: uuid
        seq:
          type: integer
        sender_id:
          type: string
          format: uuid
          nullable: true
        client_id:
          type: string
          format: uuid
          nullable: true
        text:
          type: string
        attachment:
          allOf:
          - $ref: '#/components/schemas/Attachment'
          nullable: true
          readOnly: true
        event:
          allOf:
          - $ref: '#/components/schemas/ContractEvent'
          nullable: true
        created_at:
          type: string
          format: date-time
      required:
      - attachment
      - chat_id
      - client_id
      - created_at
      - event
      - id
      - sender_id
      - seq
      - text
    CaseContract:
      type: object
      properties:
        started_at:
          type: string
          format: date-time
          nullable: true
        commission_rate:
          type: string
          format: decimal
          pattern: ^-?\d{0,1}(?:\.\d{0,4})?$
        hourly_rate:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
          nullable: true
        weekly_limit_hours:
          type: integer
          maximum: 32767
          minimum: 0
          nullable: true
        job_description:
          type: string
        cover_letter:
          type: string
        milestones:
          type: array
          items:
            $ref: '#/components/schemas/CaseMilestone'
      required:
      - commission_rate
      - cover_letter
      - hourly_rate
      - job_description
      - milestones
      - started_at
      - weekly_limit_hours
    CaseDetail:
      type: object
      description: What every agent may see of a case, before claiming it.
      properties:
        id:
          type: string
          format: uuid
        queue:
          $ref: '#/components/schemas/CaseQueue'
        subject_id:
          type: string
          format: uuid
        requester:
          $ref: '#/components/schemas/UserSummary'
        counterparty:
          allOf:
          - $ref: '#/components/schemas/UserSummary'
          nullable: true
        agent_name:
          type: string
          nullable: true
        created_at:
          type: string
          format: date-time
        closed_at:
          type: string
          format: date-time
          nullable: true
        outcome:
          type: string
        reply_due_at:
          type: string
          format: date-time
          nullable: true
          readOnly: true
          description: Set only while the decision must wait for the counterparty's
            reply.
        allowed_actions:
          type: array
          items:
            $ref: '#/components/schemas/CaseAction'
          readOnly: true
        claim_expires_at:
          type: string
          format: date-time
          nullable: true
          readOnly: true
          description: When another agent may take the case over, unless its holder
            acts first.
        history:
          type: array
          items:
            $ref: '#/components/schemas/AuditRecord'
          readOnly: true
      required:
      - agent_name
      - allowed_actions
      - claim_expires_at
      - closed_at
      - counterparty
      - created_at
      - history
      - id
      - outcome
      - queue
      - reply_due_at
      - requester
      - subject_id
    CaseFile:
      type: object
      properties:
        id:
          type: string
          format: uuid
        contract_id:
          type: string
          format: uuid
        job_title:
          type: string
        employer:
          $ref: '#/components/schemas/UserSummary'
        freelancer:
          $ref: '#/components/schemas/UserSummary'
        respondent_id:
          type: string
          format: uuid
        milestone_id:
          type: string
          format: uuid
          nullable: true
        milestone_title:
          type: string
          nullable: true
        week_start:
          type: string
          format: date
          nullable: true
        amount:
          type: string
        currency:
          $ref: '#/components/schemas/Currency'
        reason:
          $ref: '#/components/schemas/DisputeReason'
        is_escalated:
          type: boolean
        status:
          $ref: '#/components/schemas/DisputeStatus'
        created_at:
          type: string
          format: date-time
        reply_due_at:
          type: string
          format: date-time
        replied_at:
          type: string
          format: date-time
          nullable: true
        resolved_at:
          type: string
          format: date-time
          nullable: true
        ruling:
          type: string
        settlement:
          allOf:
          - $ref: '#/components/schemas/DisputeSettlement'
          nullable: true
          readOnly: true
        messages:
          type: array
          items:
            $ref: '#/components/schemas/DisputeMessage'
        allowed_actions:
          type: array
          items:
            $ref: '#/components/schemas/DisputeAction'
          readOnly: true
        contract:
          $ref: '#/components/schemas/CaseContract'
        week:
          allOf:
          - $ref: '#/components/schemas/WeekDetail'
          nullable: true
        previews:
          type: array
          items:
            $ref: '#/components/schemas/DisputeSettlement'
          readOnly: true
          description: The settlement of every possible ruling, indexed by percent_to_freelancer.
      required:
      - allowed_actions
      - amount
      - contract
      - contract_id
      - created_at
      - currency
      - employer
      - freelancer
      - id
      - is_escalated
      - job_title
      - messages
      - milestone_id
      - milestone_title
      - previews
      - reason
      - replied_at
      - reply_due_at
      - resolved_at
      - respondent_id
      - ruling
      - settlement
      - status
      - week
      - week_start
    CaseMilestone:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        seq:
          type: integer
          maximum: 32767
          minimum: 0
        title:
          type: string
          maxLength: 100
        amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
        earnings:
          allOf:
          - $ref: '#/components/schemas/MilestoneEarnings'
          readOnly: true
          description: Of released_amount once settled, and of amount before.
        due_date:
          type: string
          format: date
        status:
          $ref: '#/components/schemas/MilestoneStatus'
        is_overdue:
          type: boolean
          readOnly: true
        is_frozen:
          type: boolean
          readOnly: true
        funded_at:
          type: string
          format: date-time
          nullable: true
        submitted_at:
          type: string
          format: date-time
          nullable: true
        approved_at:
          type: string
          format: date-time
          nullable: true
        auto_release_at:
          type: string
          format: date-time
          nullable: true
        settled_at:
          type: string
          format: date-time
          nullable: true
        is_auto_released:
          type: boolean
        released_amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
        refunded_amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
        dispute_id:
          type: string
          format: uuid
          nullable: true
        split_percent_to_freelancer:
          type: integer
          maximum: 32767
          minimum: 0
          nullable: true
        submissions:
          type: array
          items:
            $ref: '#/components/schemas/CaseSubmission'
        allowed_actions:
          type: array
          items:
            $ref: '#/components/schemas/MilestoneAction'
          readOnly: true
      required:
      - allowed_actions
      - amount
      - approved_at
      - auto_release_at
      - dispute_id
      - due_date
      - earnings
      - funded_at
      - id
      - is_auto_released
      - is_frozen
      - is_overdue
      - refunded_amount
      - released_amount
      - seq
      - settled_at
      - split_percent_to_freelancer
      - status
      - submissions
      - submitted_at
      - title
    CaseQueue:
      enum:
      - verification
      - payout_method
      - dispute
      - ticket
      - report
      type: string
    CaseReport:
      type: object
      properties:
        id:
          type: string
          format: uuid
        reporter:
          $ref: '#/components/schemas/UserSummary'
        reason:
          $ref: '#/components/schemas/ReportReason'
        note:
          type: string
        title:
          type: string
        text:
          type: string
        attachments:
          type: array
          items:
            $ref: '#/components/schemas/Attachment'
          readOnly: true
        created_at:
          type: string
          format: date-time
      required:
      - attachments
      - created_at
      - id
      - note
      - reason
      - reporter
      - text
      - title
    CaseSubmission:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        created_at:
          type: string
          format: date-time
          readOnly: true
        note:
          type: string
          maxLength: 3000
        links:
          type: array
          items:
            type: string
            format: uri
            maxLength: 500
        files:
          type: array
          items:
            $ref: '#/components/schemas/Attachment'
          readOnly: true
        change_reason:
          type: string
          maxLength: 2000
        changes_requested_at:
          type: string
          format: date-time
          nullable: true
      required:
      - change_reason
      - changes_requested_at
      - created_at
      - files
      - id
      - links
      - note
    CatalogSkill:
      type: object
      properties:
        category_slug:
          type: string
        name_ar:
          type: string
        name_en:
          type: string
      required:
      - category_slug
      - name_ar
      - name_en
    Category:
      type: object
      properties:
        id:
          type: string
          format: uuid
        slug:
          type: string
        name_ar:
          type: string
        name_en:
          type: string
        description_ar:
          type: string
        description_en:
          type: string
        parent_id:
          type: string
          format: uuid
          nullable: true
      required:
      - description_ar
      - description_en
      - id
      - name_ar
      - name_en
      - parent_id
      - slug
    Chat:
      type: object
      description: A chat as one member sees it.
      properties:
        id:
          type: string
          format: uuid
        proposal_id:
          type: string
          format: uuid
        contract_id:
          type: string
          format: uuid
          nullable: true
        job_id:
          type: string
          format: uuid
        job_title:
          type: string
        peer:
          $ref: '#/components/schemas/UserSummary'
        peer_role:
          allOf:
          - $ref: '#/components/schemas/Role'
          readOnly: true
        escrow_amount:
          type: string
          nullable: true
          description: Null until the contract is funded.
        currency:
          $ref: '#/components/schemas/Currency'
        can_send:
          type: boolean
        revision:
          type: integer
        last_message:
          allOf:
          - $ref: '#/components/schemas/Message'
          nullable: true
        read_seq:
          type: integer
        peer_read_seq:
          type: integer
        unread_count:
          type: integer
      required:
      - can_send
      - contract_id
      - currency
      - escrow_amount
      - id
      - job_id
      - job_title
      - last_message
      - peer
      - peer_read_seq
      - peer_role
      - proposal_id
      - read_seq
      - revision
      - unread_count
    Checkout:
      type: object
      properties:
        purpose:
          $ref: '#/components/schemas/PaymentPurpose'
        milestone_title:
          type: string
          nullable: true
        weekly_limit_hours:
          type: integer
          nullable: true
        currency:
          $ref: '#/components/schemas/Currency'
        amount:
          type: string
        gateway_fee:
          type: string
        total:
          type: string
        auto_release_days:
          type: integer
        methods:
          type: array
          items:
            $ref: '#/components/schemas/CheckoutMethod'
        payment_in_flight:
          allOf:
          - $ref: '#/components/schemas/Payment'
          nullable: true
      required:
      - amount
      - auto_release_days
      - currency
      - gateway_fee
      - methods
      - milestone_title
      - payment_in_flight
      - purpose
      - total
      - weekly_limit_hours
    CheckoutMethod:
      enum:
      - mada
      - applepay
      - card
      type: string
    ClientEvents:
      type: object
      properties:
        session.start:
          $ref: '#/components/schemas/SessionStart'
        message.send:
          $ref: '#/components/schemas/MessageSend'
        message.read:
          $ref: '#/components/schemas/ReadMark'
        typing.start:
          $ref: '#/components/schemas/Typing'
        typing.stop:
          $ref: '#/components/schemas/Typing'
        ping:
          type: object
          additionalProperties: {}
      required:
      - message.read
      - message.send
      - ping
      - session.start
      - typing.start
      - typing.stop
    CodeRequest:
      type: object
      properties:
        code:
          type: string
          minLength: 1
      required:
      - code
    ContractAction:
      enum:
      - fund
      - add_milestone
      - end
      - top_up
      - pause
      - resume
      - end_hourly
      type: string
    ContractDetail:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        job_id:
          type: string
          format: uuid
        title:
          type: string
        type:
          $ref: '#/components/schemas/BudgetType'
        status:
          $ref: '#/components/schemas/ContractStatus'
        role:
          allOf:
          - $ref: '#/components/schemas/Role'
          readOnly: true
          description: The viewer's side of the contract.
        employer:
          $ref: '#/components/schemas/UserSummary'
        freelancer:
          $ref: '#/components/schemas/UserSummary'
        currency:
          $ref: '#/components/schemas/Currency'
        hourly_rate:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
          nullable: true
        weekly_limit_hours:
          type: integer
          maximum: 32767
          minimum: 0
          nullable: true
        totals:
          allOf:
          - $ref: '#/components/schemas/ContractTotals'
          readOnly: true
        next_step:
          allOf:
          - $ref: '#/components/schemas/ContractNextStep'
          nullable: true
          readOnly: true
        started_at:
          type: string
          format: date-time
          nullable: true
        ended_at:
          type: string
          format: date-time
          nullable: true
        proposal_id:
          type: string
          format: uuid
        commission_rate:
          type: string
          format: decimal
          pattern: ^-?\d{0,1}(?:\.\d{0,4})?$
        milestones:
          type: array
          items:
            $ref: '#/components/schemas/Milestone'
        amendments:
          type: array
          items:
            $ref: '#/components/schemas/Amendment'
          description: The open ones.
        auto_release_days:
          type: integer
          readOnly: true
        allowed_actions:
          type: array
          items:
            $ref: '#/components/schemas/ContractAction'
          readOnly: true
      required:
      - allowed_actions
      - amendments
      - auto_release_days
      - commission_rate
      - currency
      - employer
      - ended_at
      - freelancer
      - hourly_rate
      - id
      - job_id
      - milestones
      - next_step
      - proposal_id
      - role
      - started_at
      - status
      - title
      - totals
      - type
      - weekly_limit_hours
    ContractEvent:
      type: object
      properties:
        kind:
          $ref: '#/components/schemas/ContractEventKind'
        title:
          type: string
          description: The milestone's title, if any.
        amount:
          type: string
          nullable: true
        currency:
          $ref: '#/components/schemas/Currency'
      required:
      - amount
      - currency
      - kind
      - title
    ContractEventKind:
      enum:
      - funded
      - submitted
      - changes_requested
      - released
      - refunded
      - disputed
      - dispute_resolved
      - paused
      - resumed
      - completed
      - cancelled
      type: string
    ContractNextStep:
      type: object
      properties:
        kind:
          $ref: '#/components/schemas/NextStepKind'
        is_action_required:
          type: boolean
        milestone_id:
          type: string
          format: uuid
          nullable: true
        milestone_title:
          type: string
      required:
      - is_action_required
      - kind
      - milestone_id
      - milestone_title
    ContractReviews:
      type: object
      properties:
        job_title:
          type: string
        target:
          $ref: '#/components/schemas/UserSummary'
        target_role:
          $ref: '#/components/schemas/Role'
        closes_at:
          type: string
          format: date-time
          nullable: true
        written:
          allOf:
          - $ref: '#/components/schemas/WrittenReview'
          nullable: true
        received:
          allOf:
          - $ref: '#/components/schemas/Review'
          nullable: true
        allowed_actions:
          type: array
          items:
            $ref: '#/components/schemas/ReviewAction'
      required:
      - allowed_actions
      - closes_at
      - job_title
      - received
      - target
      - target_role
      - written
    ContractStatus:
      enum:
      - awaiting_payment
      - active
      - paused
      - disputed
      - completed
      - cancelled
      type: string
    ContractSummary:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        job_id:
          type: string
          format: uuid
        title:
          type: string
        type:
          $ref: '#/components/schemas/BudgetType'
        status:
          $ref: '#/components/schemas/ContractStatus'
        role:
          allOf:
          - $ref: '#/components/schemas/Role'
          readOnly: true
          description: The viewer's side of the contract.
        employer:
          $ref: '#/components/schemas/UserSummary'
        freelancer:
          $ref: '#/components/schemas/UserSummary'
        currency:
          $ref: '#/components/schemas/Currency'
        hourly_rate:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
          nullable: true
        weekly_limit_hours:
          type: integer
          maximum: 32767
          minimum: 0
          nullable: true
        totals:
          allOf:
          - $ref: '#/components/schemas/ContractTotals'
          readOnly: true
        next_step:
          allOf:
          - $ref: '#/components/schemas/ContractNextStep'
          nullable: true
          readOnly: true
        started_at:
          type: string
          format: date-time
          nullable: true
        ended_at:
          type: string
          format: date-time
          nullable: true
      required:
      - currency
      - employer
      - ended_at
      - freelancer
      - hourly_rate
      - id
      - job_id
      - next_step
      - role
      - started_at
      - status
      - title
      - totals
      - type
      - weekly_limit_hours
    ContractTotals:
      type: object
      properties:
        paid:
          type: string
        in_escrow:
          type: string
        remaining:
          type: string
        refunded:
          type: string
      required:
      - in_escrow
      - paid
      - refunded
      - remaining
    Currency:
      enum:
      - SAR
      - AED
      - EGP
      - USD
      type: string
    Dashboard:
      type: object
      properties:
        has_started:
          type: boolean
          description: False until a first job or proposal.
        waiting_items:
          type: array
          items:
            $ref: '#/components/schemas/WaitingItem'
        active_contract_count:
          type: integer
        escrow_totals:
          type: array
          items:
            $ref: '#/components/schemas/EscrowTotal'
        pending_approval_count:
          type: integer
        open_job_count:
          type: integer
        sent_proposal_count:
          type: integer
          description: Those that await a decision.
        has_only_rejected_payout_methods:
          type: boolean
      required:
      - active_contract_count
      - escrow_totals
      - has_only_rejected_payout_methods
      - has_started
      - open_job_count
      - pending_approval_count
      - sent_proposal_count
      - waiting_items
    DeletionBlocker:
      type: object
      properties:
        kind:
          $ref: '#/components/schemas/DeletionBlockerKind'
        link:
          type: string
          description: A route of the app.
        currency:
          $ref: '#/components/schemas/Currency'
        amount:
          type: string
          nullable: true
        job_title:
          type: string
        clears_at:
          type: string
          format: date-time
          nullable: true
      required:
      - amount
      - clears_at
      - currency
      - job_title
      - kind
      - link
    DeletionBlockerKind:
      enum:
      - contract
      - dispute
      - payment
      - refund
      - withdrawal
      - hold
      - balance
      type: string
    DeletionStatus:
      type: object
      properties:
        grace_period_days:
          type: integer
        due_at:
          type: string
          format: date-time
          nullable: true
          description: The end of the grace period. Null without a request.
        blockers:
          type: array
          items:
            $ref: '#/components/schemas/DeletionBlocker'
      required:
      - blockers
      - due_at
      - grace_period_days
    DevicePlatform:
      enum:
      - ios
      - android
      type: string
    DeviceRequest:
      type: object
      properties:
        token:
          type: string
          minLength: 1
          maxLength: 1024
          pattern: ^[!-~]+$
        platform:
          $ref: '#/components/schemas/DevicePlatform'
      required:
      - platform
      - token
    DeviceTokenRequest:
      type: object
      properties:
        token:
          type: string
          minLength: 1
          maxLength: 1024
          pattern: ^[!-~]+$
      required:
      - token
    Dispute:
      type: object
      properties:
        id:
          type: string
          format: uuid
        contract_id:
          type: string
          format: uuid
        job_title:
          type: string
        employer:
          $ref: '#/components/schemas/UserSummary'
        freelancer:
          $ref: '#/components/schemas/UserSummary'
        respondent_id:
          type: string
          format: uuid
        milestone_id:
          type: string
          format: uuid
          nullable: true
        milestone_title:
          type: string
          nullable: true
        week_start:
          type: string
          format: date
          nullable: true
        amount:
          type: string
        currency:
          $ref: '#/components/schemas/Currency'
        reason:
          $ref: '#/components/schemas/DisputeReason'
        is_escalated:
          type: boolean
        status:
          $ref: '#/components/schemas/DisputeStatus'
        created_at:
          type: string
          format: date-time
        reply_due_at:
          type: string
          format: date-time
        replied_at:
          type: string
          format: date-time
          nullable: true
        resolved_at:
          type: string
          format: date-time
          nullable: true
        ruling:
          type: string
        settlement:
          allOf:
          - $ref: '#/components/schemas/DisputeSettlement'
          nullable: true
          readOnly: true
        messages:
          type: array
          items:
            $ref: '#/components/schemas/DisputeMessage'
        allowed_actions:
          type: array
          items:
            $ref: '#/components/schemas/DisputeAction'
          readOnly: true
      required:
      - allowed_actions
      - amount
      - contract_id
      - created_at
      - currency
      - employer
      - freelancer
      - id
      - is_escalated
      - job_title
      - messages
      - milestone_id
      - milestone_title
      - reason
      - replied_at
      - reply_due_at
      - resolved_at
      - respondent_id
      - ruling
      - settlement
      - status
      - week_start
    DisputeAction:
      enum:
      - reply
      - add_message
      - rule
      type: string
    DisputeAgentMessageRequest:
      type: object
      properties:
        text:
          type: string
          minLength: 1
          maxLength: 3000
      required:
      - text
    DisputeDecisionRequest:
      type: object
      properties:
        percent_to_freelancer:
          type: integer
          maximum: 100
          minimum: 0
          description: 100 releases, 0 refunds, any other value splits.
        ruling:
          type: string
          minLength: 1
          maxLength: 2000
        expected_message_count:
          type: integer
          description: The number of messages in the case file that the agent read.
      required:
      - expected_message_count
      - percent_to_freelancer
      - ruling
    DisputeMessage:
      type: object
      properties:
        id:
          type: string
          format: uuid
        author_role:
          allOf:
          - $ref: '#/components/schemas/DisputeRole'
          readOnly: true
          description: An agent is never named.
        text:
          type: string
        files:
          type: array
          items:
            $ref: '#/components/schemas/Attachment'
          readOnly: true
        created_at:
          type: string
          format: date-time
      required:
      - author_role
      - created_at
      - files
      - id
      - text
    DisputeOutcome:
      enum:
      - release
      - refund
      - split
      type: string
    DisputeReason:
      enum:
      - quality
      - non_delivery
      - non_payment
      - other
      type: string
    DisputeRole:
      enum:
      - employer
      - freelancer
      - agent
      type: string
    DisputeSettlement:
      type: object
      properties:
        outcome:
          $ref: '#/components/schemas/DisputeOutcome'
        percent_to_freelancer:
          type: integer
        released_amount:
          type: string
          description: The freelancer's share before commission.
        commission:
          type: string
        net_amount:
          type: string
        refunded_amount:
          type: string
      required:
      - commission
      - net_amount
      - outcome
      - percent_to_freelancer
      - refunded_amount
      - released_amount
    DisputeStatementRequest:
      type: object
      properties:
        text:
          type: string
          minLength: 1
          maxLength: 3000
        file_ids:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 10
      required:
      - text
    DisputeStatus:
      enum:
      - open
      - in_review
      - resolved
      type: string
    DisputeTerms:
      type: object
      description: What opening a dispute would freeze.
      properties:
        job_title:
          type: string
        proposal_id:
          type: string
          format: uuid
        currency:
          $ref: '#/components/schemas/Currency'
        milestone_title:
          type: string
          nullable: true
        week_start:
          type: string
          format: date
          nullable: true
        amount:
          type: string
        reply_days:
          type: integer
        reasons:
          type: array
          items:
            $ref: '#/components/schemas/DisputeReason'
        can_open:
          type: boolean
      required:
      - amount
      - can_open
      - currency
      - job_title
      - milestone_title
      - proposal_id
      - reasons
      - reply_days
      - week_start
    DocumentCard:
      type: object
      properties:
        method:
          $ref: '#/components/schemas/PaymentMethod'
        card_last_four:
          type: string
      required:
      - card_last_four
      - method
    DocumentDetail:
      type: object
      properties:
        id:
          type: string
          format: uuid
        kind:
          $ref: '#/components/schemas/DocumentKind'
        number:
          type: string
        transacted_at:
          type: string
          format: date-time
        job_title:
          type: string
        milestone_title:
          type: string
        currency:
          $ref: '#/components/schemas/Currency'
        total:
          type: string
        issued_at:
          type: string
          format: date-time
        contract_id:
          type: string
          format: uuid
        seller:
          $ref: '#/components/schemas/DocumentSeller'
        customer_name:
          type: string
        company_name:
          type: string
        customer_vat_number:
          type: string
        week_start:
          type: string
          format: date
          nullable: true
        subtotal:
          type: string
        gateway_fee:
          type: string
        vat_rate:
          type: string
          format: decimal
          pattern: ^-?\d{0,1}(?:\.\d{0,4})?$
        vat_amount:
          type: string
        card:
          allOf:
          - $ref: '#/components/schemas/DocumentCard'
          nullable: true
        is_wallet_refund:
          type: boolean
        payment_receipt_number:
          type: string
        qr_svg:
          type: string
          readOnly: true
          nullable: true
      required:
      - card
      - company_name
      - contract_id
      - currency
      - customer_name
      - customer_vat_number
      - gateway_fee
      - id
      - is_wallet_refund
      - issued_at
      - job_title
      - kind
      - milestone_title
      - number
      - payment_receipt_number
      - qr_svg
      - seller
      - subtotal
      - total
      - transacted_at
      - vat_amount
      - vat_rate
      - week_start
    DocumentKind:
      enum:
      - payment_receipt
      - refund_receipt
      - tax_invoice
      type: string
    DocumentRequirement:
      type: object
      properties:
        document_type:
          $ref: '#/components/schemas/IdentityDocumentType'
        sides:
          type: array
          items:
            $ref: '#/components/schemas/DocumentSide'
      required:
      - document_type
      - sides
    DocumentSeller:
      type: object
      properties:
        name_ar:
          type: string
        name_en:
          type: string
        vat_number:
          type: string
      required:
      - name_ar
      - name_en
      - vat_number
    DocumentSide:
      enum:
      - front
      - back
      type: string
    DocumentSummary:
      type: object
      properties:
        id:
          type: string
          format: uuid
        kind:
          $ref: '#/components/schemas/DocumentKind'
        number:
          type: string
        transacted_at:
          type: string
          format: date-time
        job_title:
          type: string
        milestone_title:
          type: string
        currency:
          $ref: '#/components/schemas/Currency'
        total:
          type: string
      required:
      - currency
      - id
      - job_title
      - kind
      - milestone_title
      - number
      - total
      - transacted_at
    EarningsPreviewRequest:
      type: object
      properties:
        hourly_rate:
          type: string
          nullable: true
          minLength: 1
        weekly_limit_hours:
          type: integer
          maximum: 60
          minimum: 1
          nullable: true
        milestone_amounts:
          type: array
          items:
            type: string
            minLength: 1
          maxItems: 30
        proposal_id:
          type: string
          format: uuid
          nullable: true
          description: The proposal being edited, whose rate applies.
    EmailChangeRequest:
      type: object
      description: The arguments of `confirm_identity`, for other inputs to inherit.
      properties:
        email:
          type: string
          minLength: 1
          maxLength: 254
        password:
          type: string
          minLength: 1
          maxLength: 128
        code:
          type: string
          minLength: 1
      required:
      - email
    EmailRegistrationRequest:
      type: object
      description: Validates without `accepts_terms`, which must be true.
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 80
        country:
          type: string
          minLength: 1
        accepts_terms:
          type: boolean
        locale:
          allOf:
          - $ref: '#/components/schemas/Locale'
          default: ar
        email:
          type: string
          minLength: 1
          maxLength: 254
        password:
          type: string
          minLength: 1
          maxLength: 128
      required:
      - accepts_terms
      - country
      - email
      - name
      - password
    EmailRequest:
      type: object
      properties:
        email:
          type: string
          minLength: 1
          maxLength: 254
      required:
      - email
    EmailSignInRequest:
      type: object
      properties:
        email:
          type: string
          minLength: 1
          maxLength: 254
        password:
          type: string
          minLength: 1
          maxLength: 128
      required:
      - email
      - password
    EmailVerificationRequest:
      type: object
      properties:
        email:
          type: string
          minLength: 1
          maxLength: 254
        code:
          type: string
          minLength: 1
      required:
      - code
      - email
    EmployerProfile:
      type: object
      description: What anyone may see of a user.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        country:
          type: string
        avatar_url:
          type: string
        is_verified:
          type: boolean
        member_since:
          type: string
          format: date-time
        rating_avg:
          type: number
          format: double
        rating_count:
          type: integer
        rating_distribution:
          type: array
          items:
            type: integer
          description: The number of reviews with 1 to 5 stars.
        posted_job_count:
          type: integer
        filled_job_count:
          type: integer
        hire_rate_percent:
          type: integer
          nullable: true
      required:
      - avatar_url
      - country
      - filled_job_count
      - hire_rate_percent
      - id
      - is_verified
      - member_since
      - name
      - posted_job_count
      - rating_avg
      - rating_count
      - rating_distribution
    EmployerSummary:
      type: object
      description: What anyone may see of a user.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        country:
          type: string
        avatar_url:
          type: string
        is_verified:
          type: boolean
        rating_avg:
          type: number
          format: double
          readOnly: true
        rating_count:
          type: integer
          readOnly: true
      required:
      - avatar_url
      - country
      - id
      - is_verified
      - name
      - rating_avg
      - rating_count
    ErrorDetail:
      type: object
      properties:
        code:
          type: string
          description: One of ErrorCode.
        detail:
          type: string
        attr:
          type: string
          nullable: true
        params:
          type: object
          additionalProperties: {}
      required:
      - attr
      - code
      - detail
      - params
    ErrorReply:
      type: object
      properties:
        type:
          type: string
        errors:
          type: array
          items:
            $ref: '#/components/schemas/ErrorDetail'
      required:
      - errors
      - type
    EscrowTotal:
      type: object
      properties:
        currency:
          $ref: '#/components/schemas/Currency'
        amount:
          type: string
      required:
      - amount
      - currency
    Ewallet:
      type: object
      properties:
        provider:
          $ref: '#/components/schemas/EwalletProvider'
        currency:
          $ref: '#/components/schemas/Currency'
      required:
      - currency
      - provider
    EwalletProvider:
      enum:
      - stc_pay
      - urpay
      - vodafone_cash
      - orange_cash
      - eand_cash
      - eand_money
      - payit
      type: string
    FrameError:
      type: object
      properties:
        code:
          type: string
          description: One of ErrorCode.
        client_id:
          type: string
          nullable: true
          description: Copied from the refused frame.
        is_retryable:
          type: boolean
      required:
      - client_id
      - code
      - is_retryable
    FreelancerCard:
      type: object
      description: What anyone may see of a user.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        country:
          type: string
        avatar_url:
          type: string
        is_verified:
          type: boolean
        headline:
          type: string
          readOnly: true
        rating_avg:
          type: number
          format: double
          readOnly: true
        rating_count:
          type: integer
          readOnly: true
        skills:
          type: array
          items:
            type: string
        hourly_rate:
          type: string
          nullable: true
        currency:
          $ref: '#/components/schemas/Currency'
        cover_urls:
          type: array
          items:
            type: string
          description: Thumbnails, relative to the API's address.
      required:
      - avatar_url
      - country
      - cover_urls
      - currency
      - headline
      - hourly_rate
      - id
      - is_verified
      - name
      - rating_avg
      - rating_count
      - skills
    FreelancerProfile:
      type: object
      description: What anyone may see of a user.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        country:
          type: string
        avatar_url:
          type: string
        is_verified:
          type: boolean
        member_since:
          type: string
          format: date-time
        rating_avg:
          type: number
          format: double
        rating_count:
          type: integer
        rating_distribution:
          type: array
          items:
            type: integer
          description: The number of reviews with 1 to 5 stars.
        headline:
          type: string
        bio:
          type: string
        skills:
          type: array
          items:
            type: string
        hourly_rate:
          type: string
          nullable: true
        currency:
          $ref: '#/components/schemas/Currency'
        portfolio:
          type: array
          items:
            $ref: '#/components/schemas/PortfolioItem'
        allowed_actions:
          type: array
          items:
            $ref: '#/components/schemas/ProfileAction'
      required:
      - allowed_actions
      - avatar_url
      - bio
      - country
      - currency
      - headline
      - hourly_rate
      - id
      - is_verified
      - member_since
      - name
      - portfolio
      - rating_avg
      - rating_count
      - rating_distribution
      - skills
    FreelancerSummary:
      type: object
      description: What anyone may see of a user.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        country:
          type: string
        avatar_url:
          type: string
        is_verified:
          type: boolean
        headline:
          type: string
          readOnly: true
        rating_avg:
          type: number
          format: double
          readOnly: true
        rating_count:
          type: integer
          readOnly: true
      required:
      - avatar_url
      - country
      - headline
      - id
      - is_verified
      - name
      - rating_avg
      - rating_count
    FundingRequest:
      type: object
      description: Validates to an `order`, beside the fields that a subclass adds.
      properties:
        milestone_id:
          type: string
          format: uuid
          description: Absent for an hourly top-up.
        method:
          $ref: '#/components/schemas/CheckoutMethod'
        expected_total:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
        card:
          allOf:
          - $ref: '#/components/schemas/CardRequest'
          description: Required unless method is applepay.
      required:
      - expected_total
      - method
    Health:
      type: object
      properties:
        is_healthy:
          type: boolean
      required:
      - is_healthy
    HireRequest:
      type: object
      description: Validates to an `order`, beside the fields that a subclass adds.
      properties:
        proposal_version:
          type: integer
          description: The version that the employer saw.
        method:
          $ref: '#/components/schemas/CheckoutMethod'
        expected_total:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
        card:
          allOf:
          - $ref: '#/components/schemas/CardRequest'
          description: Required unless method is applepay.
      required:
      - expected_total
      - method
      - proposal_version
    IdentityConfirmationRequest:
      type: object
      description: The arguments of `confirm_identity`, for other inputs to inherit.
      properties:
        password:
          type: string
          minLength: 1
          maxLength: 128
        code:
          type: string
          minLength: 1
    IdentityDocumentType:
      enum:
      - national_id
      - residence_permit
      - passport
      type: string
    IdentityImage:
      type: object
      description: The image is inline, so no address exists that a cache or a log
        could keep.
      properties:
        side:
          $ref: '#/components/schemas/DocumentSide'
        data_url:
          type: string
          readOnly: true
      required:
      - data_url
      - side
    IdentityImageUploadRequest:
      type: object
      properties:
        side:
          $ref: '#/components/schemas/DocumentSide'
        file:
          type: string
          format: binary
      required:
      - file
      - side
    InvitableJob:
      type: object
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
        status:
          $ref: '#/components/schemas/JobStatus'
        budget_type:
          $ref: '#/components/schemas/BudgetType'
        budget_min:
          type: string
        budget_max:
          type: string
        currency:
          $ref: '#/components/schemas/Currency'
        employer:
          $ref: '#/components/schemas/EmployerSummary'
        is_invited:
          type: boolean
        has_proposed:
          type: boolean
      required:
      - budget_max
      - budget_min
      - budget_type
      - currency
      - employer
      - has_proposed
      - id
      - is_invited
      - status
      - title
    Invitation:
      type: object
      properties:
        id:
          type: string
          format: uuid
        job:
          $ref: '#/components/schemas/ProposalJob'
        message:
          type: string
        created_at:
          type: string
          format: date-time
      required:
      - created_at
      - id
      - job
      - message
    InvitationInputRequest:
      type: object
      properties:
        job_id:
          type: string
          format: uuid
        freelancer_id:
          type: string
          format: uuid
        message:
          type: string
          default: ''
          maxLength: 500
      required:
      - freelancer_id
      - job_id
    Job:
      type: object
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
        excerpt:
          type: string
        category_id:
          type: string
          format: uuid
          nullable: true
        skills:
          type: array
          items:
            type: string
        budget_type:
          $ref: '#/components/schemas/BudgetType'
        budget_min:
          type: string
          nullable: true
        budget_max:
          type: string
          nullable: true
        currency:
          $ref: '#/components/schemas/Currency'
        status:
          $ref: '#/components/schemas/JobStatus'
        proposal_count:
          type: integer
        created_at:
          type: string
          format: date-time
        published_at:
          type: string
          format: date-time
          nullable: true
        employer:
          $ref: '#/components/schemas/JobEmployer'
        description:
          type: string
        deadline:
          type: string
          format: date
          nullable: true
        attachments:
          type: array
          items:
            $ref: '#/components/schemas/Attachment'
        is_owner:
          type: boolean
        is_removed:
          type: boolean
        allowed_actions:
          type: array
          items:
            $ref: '#/components/schemas/JobAction'
      required:
      - allowed_actions
      - attachments
      - budget_max
      - budget_min
      - budget_type
      - category_id
      - created_at
      - currency
      - deadline
      - description
      - employer
      - excerpt
      - id
      - is_owner
      - is_removed
      - proposal_count
      - published_at
      - skills
      - status
      - title
    JobAction:
      enum:
      - edit
      - delete
      - close
      - repost
      type: string
    JobCard:
      type: object
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
        excerpt:
          type: string
        category_id:
          type: string
          format: uuid
          nullable: true
        skills:
          type: array
          items:
            type: string
        budget_type:
          $ref: '#/components/schemas/BudgetType'
        budget_min:
          type: string
          nullable: true
        budget_max:
          type: string
          nullable: true
        currency:
          $ref: '#/components/schemas/Currency'
        status:
          $ref: '#/components/schemas/JobStatus'
        proposal_count:
          type: integer
        created_at:
          type: string
          format: date-time
        published_at:
          type: string
          format: date-time
          nullable: true
        employer:
          $ref: '#/components/schemas/JobEmployer'
      required:
      - budget_max
      - budget_min
      - budget_type
      - category_id
      - created_at
      - currency
      - employer
      - excerpt
      - id
      - proposal_count
      - published_at
      - skills
      - status
      - title
    JobCounts:
      type: object
      properties:
        draft:
          type: integer
        open:
          type: integer
        closed:
          type: integer
        filled:
          type: integer
      required:
      - closed
      - draft
      - filled
      - open
    JobEmployer:
      type: object
      description: What anyone may see of a user.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        country:
          type: string
        avatar_url:
          type: string
        is_verified:
          type: boolean
        rating_avg:
          type: number
          format: double
          readOnly: true
        rating_count:
          type: integer
          readOnly: true
        posted_job_count:
          type: integer
        filled_job_count:
          type: integer
        hire_rate_percent:
          type: integer
          nullable: true
      required:
      - avatar_url
      - country
      - filled_job_count
      - hire_rate_percent
      - id
      - is_verified
      - name
      - posted_job_count
      - rating_avg
      - rating_count
    JobFiltersRequest:
      type: object
      properties:
        search:
          type: string
          maxLength: 200
        category_id:
          type: string
          format: uuid
        employer_id:
          type: string
          format: uuid
        budget_type:
          $ref: '#/components/schemas/BudgetType'
        currency:
          $ref: '#/components/schemas/Currency'
        budget_min:
          type: string
          minLength: 1
        budget_max:
          type: string
          minLength: 1
        posted_within_days:
          type: integer
          maximum: 365
          minimum: 1
    JobInputRequest:
      type: object
      description: Status open also requires title, category_id, description, budget_min
        and budget_max.
      properties:
        title:
          type: string
          maxLength: 100
        category_id:
          type: string
          format: uuid
          nullable: true
        skills:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 40
          maxItems: 10
        description:
          type: string
          maxLength: 5000
        budget_type:
          $ref: '#/components/schemas/BudgetType'
        budget_min:
          type: string
          nullable: true
          minLength: 1
        budget_max:
          type: string
          nullable: true
          minLength: 1
        currency:
          allOf:
          - $ref: '#/components/schemas/Currency'
          description: By default, that of the user's country.
        deadline:
          type: string
          format: date
          nullable: true
        attachment_ids:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 5
        status:
          allOf:
          - $ref: '#/components/schemas/JobInputStatus'
          default: open
    JobInputStatus:
      enum:
      - draft
      - open
      type: string
    JobProposalsSummary:
      type: object
      properties:
        job:
          $ref: '#/components/schemas/ProposalJob'
        active_count:
          type: integer
        shortlisted_count:
          type: integer
        declined_count:
          type: integer
        average_price:
          type: string
          nullable: true
          description: Over the active proposals.
      required:
      - active_count
      - average_price
      - declined_count
      - job
      - shortlisted_count
    JobStatus:
      enum:
      - draft
      - open
      - closed
      - filled
      type: string
    LegalPage:
      type: object
      properties:
        title:
          type: string
        summary:
          type: string
        version:
          type: string
        sections:
          type: array
          items:
            $ref: '#/components/schemas/LegalSection'
      required:
      - sections
      - summary
      - title
      - version
    LegalSection:
      type: object
      properties:
        heading:
          type: string
        paragraphs:
          type: array
          items:
            type: string
      required:
      - heading
      - paragraphs
    Locale:
      enum:
      - ar
      - en
      type: string
    ManualEntryRequest:
      type: object
      properties:
        start:
          type: string
          format: date-time
        minutes:
          type: integer
          maximum: 3600
          minimum: 1
        note:
          type: string
          minLength: 1
          maxLength: 200
      required:
      - minutes
      - note
      - start
    Message:
      type: object
      properties:
        id:
          type: string
          format: uuid
        chat_id:
          type: string
          format: uuid
        seq:
          type: integer
        sender_id:
          type: string
          format: uuid
          nullable: true
        client_id:
          type: string
          format: uuid
          nullable: true
        text:
          type: string
        attachment:
          allOf:
          - $ref: '#/components/schemas/Attachment'
          nullable: true
          readOnly: true
        event:
          allOf:
          - $ref: '#/components/schemas/ContractEvent'
          nullable: true
        created_at:
          type: string
          format: date-time
      required:
      - attachment
      - chat_id
      - client_id
      - created_at
      - event
      - id
      - sender_id
      - seq
      - text
    MessageSend:
      type: object
      properties:
        chat_id:
          type: string
          format: uuid
        client_id:
          type: string
          format: uuid
        text:
          type: string
          default: ''
          maxLength: 4000
        file_id:
          type: string
          format: uuid
          nullable: true
      required:
      - chat_id
      - client_id
      - file_id
      - text
    Milestone:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        seq:
          type: integer
          maximum: 32767
          minimum: 0
        title:
          type: string
          maxLength: 100
        amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
        earnings:
          allOf:
          - $ref: '#/components/schemas/MilestoneEarnings'
          readOnly: true
          description: Of released_amount once settled, and of amount before.
        due_date:
          type: string
          format: date
        status:
          $ref: '#/components/schemas/MilestoneStatus'
        is_overdue:
          type: boolean
          readOnly: true
        is_frozen:
          type: boolean
          readOnly: true
        funded_at:
          type: string
          format: date-time
          nullable: true
        submitted_at:
          type: string
          format: date-time
          nullable: true
        approved_at:
          type: string
          format: date-time
          nullable: true
        auto_release_at:
          type: string
          format: date-time
          nullable: true
        settled_at:
          type: string
          format: date-time
          nullable: true
        is_auto_released:
          type: boolean
        released_amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
        refunded_amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
        dispute_id:
          type: string
          format: uuid
          nullable: true
        split_percent_to_freelancer:
          type: integer
          maximum: 32767
          minimum: 0
          nullable: true
        submissions:
          type: array
          items:
            $ref: '#/components/schemas/Submission'
        allowed_actions:
          type: array
          items:
            $ref: '#/components/schemas/MilestoneAction'
          readOnly: true
      required:
      - allowed_actions
      - amount
      - approved_at
      - auto_release_at
      - dispute_id
      - due_date
      - earnings
      - funded_at
      - id
      - is_auto_released
      - is_frozen
      - is_overdue
      - refunded_amount
      - released_amount
      - seq
      - settled_at
      - split_percent_to_freelancer
      - status
      - submissions
      - submitted_at
      - title
    MilestoneAction:
      enum:
      - fund
      - submit
      - approve
      - request_changes
      - move_due_date
      - drop
      - request_cancellation
      - refund
      - dispute
      type: string
    MilestoneEarnings:
      type: object
      properties:
        net:
          type: string
        commission:
          type: string
      required:
      - commission
      - net
    MilestoneReasonRequest:
      type: object
      properties:
        reason:
          type: string
          minLength: 1
          maxLength: 2000
      required:
      - reason
    MilestoneStatus:
      enum:
      - pending
      - funded
      - submitted
      - changes_requested
      - approved
      - released
      - refunded
      - dropped
      type: string
    MonthlyEarning:
      type: object
      properties:
        month:
          type: string
          format: date
        amount:
          type: string
      required:
      - amount
      - month
    MonthlyEarnings:
      type: object
      properties:
        currency:
          $ref: '#/components/schemas/Currency'
        total:
          type: string
        months:
          type: array
          items:
            $ref: '#/components/schemas/MonthlyEarning'
      required:
      - currency
      - months
      - total
    NewPayoutMethodRequest:
      type: object
      description: The arguments of `confirm_identity`, for other inputs to inherit.
      properties:
        kind:
          $ref: '#/components/schemas/PayoutMethodKind'
        provider:
          $ref: '#/components/schemas/EwalletProvider'
        number:
          type: string
          minLength: 1
          description: An IBAN or a mobile number.
          maxLength: 100
        holder_name:
          type: string
          minLength: 3
          maxLength: 120
        password:
          type: string
          minLength: 1
          maxLength: 128
        code:
          type: string
          minLength: 1
      required:
      - holder_name
      - kind
      - number
    NewWithdrawalRequest:
      type: object
      properties:
        payout_method_id:
          type: string
          format: uuid
        amount:
          type: string
          minLength: 1
        currency:
          $ref: '#/components/schemas/Currency'
      required:
      - amount
      - currency
      - payout_method_id
    NextStepKind:
      enum:
      - answer_amendment
      - review_submission
      - revise_work
      - submit_work
      - await_ruling
      - await_review
      - await_delivery
      - fund_milestone
      - await_funding
      - review_week
      - answer_query
      - top_up_escrow
      - await_week_ruling
      - await_query_answer
      - await_week_review
      - await_last_payout
      - await_top_up
      type: string
    Notification:
      type: object
      properties:
        id:
          type: string
          format: uuid
        type:
          type: string
        title:
          type: string
        body:
          type: string
        link:
          type: string
          description: A route of the app.
        is_read:
          type: boolean
        created_at:
          type: string
          format: date-time
      required:
      - body
      - created_at
      - id
      - is_read
      - link
      - title
      - type
    NotificationSettings:
      type: object
      properties:
        push:
          type: boolean
        email:
          type: boolean
        in_app:
          type: boolean
      required:
      - email
      - in_app
      - push
    OpenChatRequest:
      type: object
      properties:
        proposal_id:
          type: string
          format: uuid
      required:
      - proposal_id
    OpenDisputeRequest:
      type: object
      properties:
        reason:
          $ref: '#/components/schemas/DisputeReason'
        description:
          type: string
          minLength: 1
          maxLength: 3000
        file_ids:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 10
      required:
      - description
      - reason
    PaginatedBlockList:
      type: object
      properties:
        next:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/Block'
      required:
      - next
      - results
    PaginatedCaseChatMessageList:
      type: object
      properties:
        next:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/CaseChatMessage'
      required:
      - next
      - results
    PaginatedCaseList:
      type: object
      properties:
        next:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/Case'
      required:
      - next
      - results
    PaginatedChatList:
      type: object
      properties:
        next:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/Chat'
      required:
      - next
      - results
    PaginatedContractSummaryList:
      type: object
      properties:
        next:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/ContractSummary'
      required:
      - next
      - results
    PaginatedDocumentSummaryList:
      type: object
      properties:
        next:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/DocumentSummary'
      required:
      - next
      - results
    PaginatedFreelancerCardList:
      type: object
      properties:
        next:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/FreelancerCard'
      required:
      - next
      - results
    PaginatedInvitableJobList:
      type: object
      properties:
        next:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/InvitableJob'
      required:
      - next
      - results
    PaginatedInvitationList:
      type: object
      properties:
        next:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/Invitation'
      required:
      - next
      - results
    PaginatedJobCardList:
      type: object
      properties:
        next:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/JobCard'
      required:
      - next
      - results
    PaginatedMessageList:
      type: object
      properties:
        next:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/Message'
      required:
      - next
      - results
    PaginatedNotificationList:
      type: object
      properties:
        next:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/Notification'
      required:
      - next
      - results
    PaginatedPaymentList:
      type: object
      properties:
        next:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/Payment'
      required:
      - next
      - results
    PaginatedProposalList:
      type: object
      properties:
        next:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/Proposal'
      required:
      - next
      - results
    PaginatedReviewList:
      type: object
      properties:
        next:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/Review'
      required:
      - next
      - results
    PaginatedSanctionList:
      type: object
      properties:
        next:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/Sanction'
      required:
      - next
      - results
    PaginatedTicketSummaryList:
      type: object
      properties:
        next:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/TicketSummary'
      required:
      - next
      - results
    PaginatedWalletEntryList:
      type: object
      properties:
        next:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/WalletEntry'
      required:
      - next
      - results
    PaginatedWeekSummaryList:
      type: object
      properties:
        next:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/WeekSummary'
      required:
      - next
      - results
    PasswordChangeRequest:
      type: object
      description: The arguments of `confirm_identity`, for other inputs to inherit.
      properties:
        password:
          type: string
          minLength: 1
          maxLength: 128
        code:
          type: string
          minLength: 1
        new_password:
          type: string
          minLength: 1
          maxLength: 128
      required:
      - new_password
    PasswordResetRequest:
      type: object
      properties:
        email:
          type: string
          minLength: 1
          maxLength: 254
        code:
          type: string
          minLength: 1
        new_password:
          type: string
          minLength: 1
          maxLength: 128
      required:
      - code
      - email
      - new_password
    PatchedNotificationSettingsRequest:
      type: object
      properties:
        push:
          type: boolean
        email:
          type: boolean
        in_app:
          type: boolean
    PatchedUserUpdateRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 80
        country:
          type: string
          minLength: 1
        locale:
          $ref: '#/components/schemas/Locale'
        active_role:
          $ref: '#/components/schemas/Role'
    Payment:
      type: object
      properties:
        id:
          type: string
          format: uuid
        contract_id:
          type: string
          format: uuid
        milestone_id:
          type: string
          format: uuid
          nullable: true
        milestone_title:
          type: string
        purpose:
          $ref: '#/components/schemas/PaymentPurpose'
        currency:
          $ref: '#/components/schemas/Currency'
        amount:
          type: string
        gateway_fee:
          type: string
        total:
          type: string
        method:
          $ref: '#/components/schemas/PaymentMethod'
        card_last_four:
          type: string
        status:
          $ref: '#/components/schemas/PaymentStatus'
        failure_reason:
          allOf:
          - $ref: '#/components/schemas/PaymentFailureReason'
          nullable: true
        action_url:
          type: string
        created_at:
          type: string
          format: date-time
        expires_at:
          type: string
          format: date-time
        refunds:
          type: array
          items:
            $ref: '#/components/schemas/Refund'
      required:
      - action_url
      - amount
      - card_last_four
      - contract_id
      - created_at
      - currency
      - expires_at
      - failure_reason
      - gateway_fee
      - id
      - method
      - milestone_id
      - milestone_title
      - purpose
      - refunds
      - status
      - total
    PaymentFailureReason:
      enum:
      - declined
      - insufficient_funds
      - authentication_failed
      - gateway_unavailable
      - cancelled
      - expired
      - no_longer_applicable
      type: string
    PaymentMethod:
      enum:
      - mada
      - applepay
      - visa
      - mastercard
      type: string
    PaymentPurpose:
      enum:
      - hire
      - milestone
      - top_up
      type: string
    PaymentStatus:
      enum:
      - initiated
      - succeeded
      - failed
      - refunded
      type: string
    PayoutAccountRequest:
      type: object
      properties:
        kind:
          $ref: '#/components/schemas/PayoutMethodKind'
        provider:
          $ref: '#/components/schemas/EwalletProvider'
        number:
          type: string
          minLength: 1
          description: An IBAN or a mobile number.
          maxLength: 100
        holder_name:
          type: string
          minLength: 3
          maxLength: 120
      required:
      - holder_name
      - kind
      - number
    PayoutDestination:
      type: object
      properties:
        id:
          type: string
          format: uuid
        kind:
          $ref: '#/components/schemas/PayoutMethodKind'
        provider:
          allOf:
          - $ref: '#/components/schemas/EwalletProvider'
          nullable: true
          readOnly: true
        last_digits:
          type: string
      required:
      - id
      - kind
      - last_digits
      - provider
    PayoutFailureReason:
      enum:
      - account_unavailable
      - name_mismatch
      - limit_exceeded
      - transfer_refused
      type: string
    PayoutMethod:
      type: object
      properties:
        id:
          type: string
          format: uuid
        kind:
          $ref: '#/components/schemas/PayoutMethodKind'
        provider:
          allOf:
          - $ref: '#/components/schemas/EwalletProvider'
          nullable: true
          readOnly: true
        last_digits:
          type: string
        holder_name:
          type: string
        status:
          $ref: '#/components/schemas/PayoutMethodStatus'
        rejection_reason:
          type: string
      required:
      - holder_name
      - id
      - kind
      - last_digits
      - provider
      - rejection_reason
      - status
    PayoutMethodCase:
      type: object
      properties:
        id:
          type: string
          format: uuid
        kind:
          $ref: '#/components/schemas/PayoutMethodKind'
        provider:
          allOf:
          - $ref: '#/components/schemas/EwalletProvider'
          nullable: true
          readOnly: true
        last_digits:
          type: string
        holder_name:
          type: string
        status:
          $ref: '#/components/schemas/PayoutMethodStatus'
        rejection_reason:
          type: string
        number:
          type: string
        verified_name:
          type: string
          nullable: true
          readOnly: true
      required:
      - holder_name
      - id
      - kind
      - last_digits
      - number
      - provider
      - rejection_reason
      - status
      - verified_name
    PayoutMethodKind:
      enum:
      - iban
      - ewallet
      type: string
    PayoutMethodStatus:
      enum:
      - pending
      - verified
      - rejected
      type: string
    PendingRegistration:
      type: object
      properties:
        registration_token:
          type: string
      required:
      - registration_token
    PhoneChangeRequest:
      type: object
      description: Validates to `phone` in E.164 format, without `country`.
      properties:
        phone:
          type: string
          minLength: 1
          maxLength: 40
        country:
          type: string
          minLength: 1
        password:
          type: string
          minLength: 1
          maxLength: 128
        code:
          type: string
          minLength: 1
      required:
      - country
      - phone
    PhoneRegistrationRequest:
      type: object
      description: Validates without `accepts_terms`, which must be true.
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 80
        country:
          type: string
          minLength: 1
        accepts_terms:
          type: boolean
        locale:
          allOf:
          - $ref: '#/components/schemas/Locale'
          default: ar
        registration_token:
          type: string
          minLength: 1
      required:
      - accepts_terms
      - country
      - name
      - registration_token
    PhoneVerificationRequest:
      type: object
      description: Validates to `phone` in E.164 format, without `country`.
      properties:
        phone:
          type: string
          minLength: 1
          maxLength: 40
        country:
          type: string
          minLength: 1
        code:
          type: string
          minLength: 1
      required:
      - code
      - country
      - phone
    PortfolioItem:
      type: object
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
        description:
          type: string
        link:
          type: string
        images:
          type: array
          items:
            $ref: '#/components/schemas/Attachment'
      required:
      - description
      - id
      - images
      - link
      - title
    PortfolioItemInputRequest:
      type: object
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 80
        description:
          type: string
          maxLength: 1000
        link:
          type: string
          maxLength: 500
        image_ids:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 6
      required:
      - image_ids
      - title
    PrintableDocument:
      type: object
      properties:
        file_name:
          type: string
        html:
          type: string
      required:
      - file_name
      - html
    ProfileAction:
      enum:
      - edit
      - invite
      type: string
    ProfileInputRequest:
      type: object
      properties:
        headline:
          type: string
          minLength: 1
          maxLength: 80
        bio:
          type: string
          maxLength: 2000
        skills:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 40
          maxItems: 15
        hourly_rate:
          type: string
          nullable: true
          minLength: 1
        currency:
          allOf:
          - $ref: '#/components/schemas/Currency'
          description: By default, that of the user's country.
      required:
      - headline
    Proposal:
      type: object
      properties:
        id:
          type: string
          format: uuid
        job:
          $ref: '#/components/schemas/ProposalJob'
        freelancer:
          $ref: '#/components/schemas/FreelancerSummary'
        status:
          $ref: '#/components/schemas/ProposalStatus'
        decline_reason:
          allOf:
          - $ref: '#/components/schemas/ProposalDeclineReason'
          nullable: true
          readOnly: true
        version:
          type: integer
        cover_letter:
          type: string
        currency:
          $ref: '#/components/schemas/Currency'
        price:
          type: string
          description: Equals amount or hourly_rate, whichever is set.
        amount:
          type: string
          nullable: true
        hourly_rate:
          type: string
          nullable: true
        weekly_limit_hours:
          type: integer
          nullable: true
        milestones:
          type: array
          items:
            $ref: '#/components/schemas/ProposalMilestone'
          readOnly: true
        earnings:
          allOf:
          - $ref: '#/components/schemas/ProposalEarnings'
          readOnly: true
        is_shortlisted:
          type: boolean
        is_invited:
          type: boolean
        is_author:
          type: boolean
          readOnly: true
        contract_id:
          type: string
          format: uuid
          nullable: true
        allowed_actions:
          type: array
          items:
            $ref: '#/components/schemas/ProposalAction'
          readOnly: true
        created_at:
          type: string
          format: date-time
      required:
      - allowed_actions
      - amount
      - contract_id
      - cover_letter
      - created_at
      - currency
      - decline_reason
      - earnings
      - freelancer
      - hourly_rate
      - id
      - is_author
      - is_invited
      - is_shortlisted
      - job
      - milestones
      - price
      - status
      - version
      - weekly_limit_hours
    ProposalAction:
      enum:
      - edit
      - withdraw
      - hire
      - shortlist
      - unshortlist
      - decline
      type: string
    ProposalDeclineReason:
      enum:
      - employer_decision
      - job_filled
      - job_closed
      type: string
    ProposalEarnings:
      type: object
      description: The whole of a fixed proposal, or one full week of an hourly one.
      properties:
        gross:
          type: string
        commission:
          type: string
        net:
          type: string
        commission_rate:
          type: string
          format: decimal
          pattern: ^-?\d{0,1}(?:\.\d{0,4})?$
      required:
      - commission
      - commission_rate
      - gross
      - net
    ProposalEligibility:
      type: object
      properties:
        job:
          $ref: '#/components/schemas/ProposalJob'
        refusal_code:
          type: string
          nullable: true
          description: The ErrorCode that sending a proposal would get.
        refusal_params:
          type: object
          additionalProperties: {}
        proposal_id:
          type: string
          format: uuid
          nullable: true
          description: The caller's own proposal.
      required:
      - job
      - proposal_id
      - refusal_code
      - refusal_params
    ProposalJob:
      type: object
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
        status:
          $ref: '#/components/schemas/JobStatus'
        budget_type:
          $ref: '#/components/schemas/BudgetType'
        budget_min:
          type: string
        budget_max:
          type: string
        currency:
          $ref: '#/components/schemas/Currency'
        employer:
          $ref: '#/components/schemas/EmployerSummary'
      required:
      - budget_max
      - budget_min
      - budget_type
      - currency
      - employer
      - id
      - status
      - title
    ProposalMilestone:
      type: object
      properties:
        title:
          type: string
          maxLength: 100
        amount:
          type: string
        due_date:
          type: string
          format: date
      required:
      - amount
      - due_date
      - title
    ProposalMilestoneRequest:
      type: object
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 100
        amount:
          type: string
          minLength: 1
        due_date:
          type: string
          format: date
      required:
      - amount
      - due_date
      - title
    ProposalStatus:
      enum:
      - submitted
      - withdrawn
      - declined
      - hired
      type: string
    ProposalTermsRequest:
      type: object
      properties:
        hourly_rate:
          type: string
          nullable: true
          minLength: 1
        weekly_limit_hours:
          type: integer
          maximum: 60
          minimum: 1
          nullable: true
        cover_letter:
          type: string
          minLength: 1
          maxLength: 3000
        milestones:
          type: array
          items:
            $ref: '#/components/schemas/ProposalMilestoneRequest'
      required:
      - cover_letter
    ProposeDueDateRequest:
      type: object
      properties:
        due_date:
          type: string
          format: date
        reason:
          type: string
          maxLength: 2000
      required:
      - due_date
    ProposeMilestoneRequest:
      type: object
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 100
        amount:
          type: string
          minLength: 1
        due_date:
          type: string
          format: date
      required:
      - amount
      - due_date
      - title
    QueueSummary:
      type: object
      properties:
        queue:
          $ref: '#/components/schemas/CaseQueue'
        open_count:
          type: integer
        claimed_count:
          type: integer
          description: The open cases that the caller holds.
      required:
      - claimed_count
      - open_count
      - queue
    ReadMark:
      type: object
      properties:
        chat_id:
          type: string
          format: uuid
        seq:
          type: integer
          minimum: 0
      required:
      - chat_id
      - seq
    ReadReceipt:
      type: object
      properties:
        chat_id:
          type: string
          format: uuid
        seq:
          type: integer
          minimum: 0
        user_id:
          type: string
          format: uuid
      required:
      - chat_id
      - seq
      - user_id
    ReduceEntryRequest:
      type: object
      properties:
        minutes:
          type: integer
          maximum: 3600
          minimum: 1
        note:
          type: string
          maxLength: 200
      required:
      - minutes
      - note
    RefreshTokenRequest:
      type: object
      properties:
        refresh:
          type: string
          minLength: 1
      required:
      - refresh
    Refund:
      type: object
      properties:
        id:
          type: string
          format: uuid
        total:
          type: string
        status:
          $ref: '#/components/schemas/RefundStatus'
        created_at:
          type: string
          format: date-time
      required:
      - created_at
      - id
      - status
      - total
    RefundStatus:
      enum:
      - pending
      - sent_to_card
      - sent_to_wallet
      type: string
    ReportCase:
      type: object
      properties:
        kind:
          $ref: '#/components/schemas/ReportedKind'
        report_count:
          type: integer
        reports:
          type: array
          items:
            $ref: '#/components/schemas/CaseReport'
          readOnly: true
        earlier_sanction_count:
          type: integer
          readOnly: true
      required:
      - earlier_sanction_count
      - kind
      - report_count
      - reports
    ReportDecisionRequest:
      type: object
      properties:
        outcome:
          $ref: '#/components/schemas/ReportOutcome'
        reason:
          type: string
          default: ''
          maxLength: 500
      required:
      - outcome
    ReportInputRequest:
      type: object
      properties:
        kind:
          $ref: '#/components/schemas/ReportedKind'
        object_id:
          type: string
          format: uuid
          description: For a profile, the user's id.
        reason:
          $ref: '#/components/schemas/ReportReason'
        note:
          type: string
          default: ''
          maxLength: 500
      required:
      - kind
      - object_id
      - reason
    ReportOutcome:
      enum:
      - dismissed
      - taken_down
      - suspended
      type: string
    ReportReason:
      enum:
      - fraud
      - off_platform
      - abuse
      - prohibited
      - impersonation
      - spam
      - other
      type: string
    ReportedKind:
      enum:
      - job
      - profile
      - review
      - message
      type: string
    ResourceChange:
      type: object
      properties:
        resources:
          type: array
          items:
            type: string
      required:
      - resources
    ReversalInputRequest:
      type: object
      properties:
        action:
          $ref: '#/components/schemas/SanctionReversal'
      required:
      - action
    Review:
      type: object
      properties:
        id:
          type: string
          format: uuid
        author:
          $ref: '#/components/schemas/UserSummary'
        author_role:
          $ref: '#/components/schemas/Role'
        is_author_deleted:
          type: boolean
          readOnly: true
        job_title:
          type: string
        stars:
          type: integer
        comment:
          type: string
        created_at:
          type: string
          format: date-time
      required:
      - author
      - author_role
      - comment
      - created_at
      - id
      - is_author_deleted
      - job_title
      - stars
    ReviewAction:
      enum:
      - rate
      type: string
    ReviewInputRequest:
      type: object
      properties:
        stars:
          type: integer
          maximum: 5
          minimum: 1
        comment:
          type: string
          default: ''
          maxLength: 1000
      required:
      - stars
    Role:
      enum:
      - employer
      - freelancer
      type: string
    RunningTimer:
      type: object
      properties:
        contract_id:
          type: string
          format: uuid
        job_title:
          type: string
        note:
          type: string
          maxLength: 200
        started_at:
          type: string
          format: date-time
        unlogged_since:
          type: string
          format: date-time
        stops_at:
          type: string
          format: date-time
      required:
      - contract_id
      - job_title
      - note
      - started_at
      - stops_at
      - unlogged_since
    Sanction:
      type: object
      description: The sanctioned user reads this, so it holds nothing about a reporter
        or an agent.
      properties:
        id:
          type: string
          format: uuid
        item_id:
          type: string
          format: uuid
        kind:
          $ref: '#/components/schemas/ReportedKind'
        title:
          type: string
        text:
          type: string
        reason:
          type: string
        includes_suspension:
          type: boolean
        content_restored_at:
          type: string
          format: date-time
          nullable: true
        suspension_lifted_at:
          type: string
          format: date-time
          nullable: true
        created_at:
          type: string
          format: date-time
        appeal_ticket_id:
          type: string
          format: uuid
          nullable: true
          description: The latest appeal.
        reversals:
          type: array
          items:
            $ref: '#/components/schemas/SanctionReversal'
          readOnly: true
          description: What an appeal can still reverse.
      required:
      - appeal_ticket_id
      - content_restored_at
      - created_at
      - id
      - includes_suspension
      - item_id
      - kind
      - reason
      - reversals
      - suspension_lifted_at
      - text
      - title
    SanctionReversal:
      enum:
      - restore_content
      - lift_suspension
      type: string
    SavedIds:
      type: object
      properties:
        jobs:
          type: array
          items:
            type: string
            format: uuid
        freelancers:
          type: array
          items:
            type: string
            format: uuid
      required:
      - freelancers
      - jobs
    SavedSearch:
      type: object
      properties:
        sends_alerts:
          type: boolean
        id:
          type: string
          format: uuid
        search:
          type: string
        category_id:
          type: string
          format: uuid
          nullable: true
        employer_id:
          type: string
          format: uuid
          nullable: true
        budget_type:
          allOf:
          - $ref: '#/components/schemas/BudgetType'
          nullable: true
        currency:
          allOf:
          - $ref: '#/components/schemas/Currency'
          nullable: true
        budget_min:
          type: string
          nullable: true
        budget_max:
          type: string
          nullable: true
        posted_within_days:
          type: integer
          nullable: true
      required:
      - budget_max
      - budget_min
      - budget_type
      - category_id
      - currency
      - employer_id
      - id
      - posted_within_days
      - search
      - sends_alerts
    SearchAlertsRequest:
      type: object
      properties:
        sends_alerts:
          type: boolean
      required:
      - sends_alerts
    SentCode:
      type: object
      properties:
        address:
          type: string
          description: The normalized email address or phone number.
        resend_after_seconds:
          type: integer
      required:
      - address
      - resend_after_seconds
    ServerEvents:
      type: object
      properties:
        session.ready:
          type: object
          additionalProperties: {}
        message.ack:
          $ref: '#/components/schemas/Message'
        message.new:
          $ref: '#/components/schemas/Message'
        message.read:
          $ref: '#/components/schemas/ReadReceipt'
        typing.start:
          $ref: '#/components/schemas/Typing'
        typing.stop:
          $ref: '#/components/schemas/Typing'
        resource.changed:
          $ref: '#/components/schemas/ResourceChange'
        error:
          $ref: '#/components/schemas/FrameError'
        pong:
          type: object
          additionalProperties: {}
      required:
      - error
      - message.ack
      - message.new
      - message.read
      - pong
      - resource.changed
      - session.ready
      - typing.start
      - typing.stop
    Session:
      type: object
      properties:
        access:
          type: string
        refresh:
          type: string
        user:
          $ref: '#/components/schemas/User'
      required:
      - access
      - refresh
      - user
    SessionStart:
      type: object
      properties:
        token:
          type: string
      required:
      - token
    SignInCodeRequest:
      type: object
      description: Validates to `phone` in E.164 format, without `country`.
      properties:
        phone:
          type: string
          minLength: 1
          maxLength: 40
        country:
          type: string
          minLength: 1
        locale:
          allOf:
          - $ref: '#/components/schemas/Locale'
          default: ar
      required:
      - country
      - phone
    SocketEvents:
      type: object
      properties:
        client:
          $ref: '#/components/schemas/ClientEvents'
        server:
          $ref: '#/components/schemas/ServerEvents'
      required:
      - client
      - server
    StartTimerRequest:
      type: object
      properties:
        note:
          type: string
          default: ''
          maxLength: 200
    Submission:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        created_at:
          type: string
          format: date-time
          readOnly: true
        note:
          type: string
          maxLength: 3000
        links:
          type: array
          items:
            type: string
            format: uri
            maxLength: 500
        files:
          type: array
          items:
            $ref: '#/components/schemas/Attachment'
          readOnly: true
        change_reason:
          type: string
          maxLength: 2000
        changes_requested_at:
          type: string
          format: date-time
          nullable: true
      required:
      - change_reason
      - changes_requested_at
      - created_at
      - files
      - id
      - links
      - note
    SubmitWorkRequest:
      type: object
      properties:
        note:
          type: string
          maxLength: 3000
        links:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 500
          maxItems: 10
        file_ids:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 10
    Suspension:
      type: object
      properties:
        reason:
          type: string
        suspended_at:
          type: string
          format: date-time
      required:
      - reason
      - suspended_at
    TermsAcceptance:
      type: object
      properties:
        version:
          type: string
          maxLength: 20
        accepted_at:
          type: string
          format: date-time
          readOnly: true
      required:
      - accepted_at
      - version
    TermsAcceptanceRequest:
      type: object
      properties:
        version:
          type: string
          minLength: 1
          maxLength: 20
      required:
      - version
    TermsStatus:
      type: object
      properties:
        current_version:
          type: string
          readOnly: true
        is_accepted:
          type: boolean
          readOnly: true
        acceptances:
          type: array
          items:
            $ref: '#/components/schemas/TermsAcceptance'
          readOnly: true
      required:
      - acceptances
      - current_version
      - is_accepted
    Ticket:
      type: object
      properties:
        id:
          type: string
          format: uuid
        subject:
          type: string
        status:
          $ref: '#/components/schemas/TicketStatus'
        created_at:
          type: string
          format: date-time
        updated_at:
          type: string
          format: date-time
        messages:
          type: array
          items:
            $ref: '#/components/schemas/TicketMessage'
          readOnly: true
        allowed_actions:
          type: array
          items:
            $ref: '#/components/schemas/TicketAction'
          readOnly: true
      required:
      - allowed_actions
      - created_at
      - id
      - messages
      - status
      - subject
      - updated_at
    TicketAction:
      enum:
      - reply
      - close
      type: string
    TicketAnswerRequest:
      type: object
      properties:
        body:
          type: string
          default: ''
          maxLength: 4000
        file_ids:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 5
        outcome:
          $ref: '#/components/schemas/TicketOutcome'
        message_count:
          type: integer
          description: How many messages the agent has read.
      required:
      - message_count
      - outcome
    TicketCase:
      type: object
      properties:
        id:
          type: string
          format: uuid
        subject:
          type: string
        status:
          $ref: '#/components/schemas/TicketStatus'
        created_at:
          type: string
          format: date-time
        updated_at:
          type: string
          format: date-time
        messages:
          type: array
          items:
            $ref: '#/components/schemas/TicketMessage'
          readOnly: true
        withdrawals:
          type: array
          items:
            $ref: '#/components/schemas/TicketWithdrawal'
          readOnly: true
          description: The user's latest, newest first.
        payments:
          type: array
          items:
            $ref: '#/components/schemas/TicketPayment'
          readOnly: true
          description: The user's latest, newest first.
      required:
      - created_at
      - id
      - messages
      - payments
      - status
      - subject
      - updated_at
      - withdrawals
    TicketInputRequest:
      type: object
      properties:
        body:
          type: string
          minLength: 1
          maxLength: 4000
        file_ids:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 5
        subject:
          type: string
          minLength: 1
          maxLength: 120
        appealed_item_id:
          type: string
          format: uuid
          description: The `item_id` of the sanction that the ticket appeals.
      required:
      - body
      - subject
    TicketMessage:
      type: object
      description: Its files download from the context's `files_path`.
      properties:
        id:
          type: string
          format: uuid
        is_from_agent:
          type: boolean
        body:
          type: string
        attachments:
          type: array
          items:
            $ref: '#/components/schemas/Attachment'
          readOnly: true
        created_at:
          type: string
          format: date-time
      required:
      - attachments
      - body
      - created_at
      - id
      - is_from_agent
    TicketOutcome:
      enum:
      - answered
      - closed
      type: string
    TicketPayment:
      type: object
      description: Omits the card, the payout destination and the contract, which
        a ticket does not need.
      properties:
        id:
          type: string
          format: uuid
        amount:
          type: string
          description: Includes the gateway fee.
        currency:
          $ref: '#/components/schemas/Currency'
        created_at:
          type: string
          format: date-time
        status:
          $ref: '#/components/schemas/PaymentStatus'
        failure_reason:
          allOf:
          - $ref: '#/components/schemas/PaymentFailureReason'
          nullable: true
          readOnly: true
      required:
      - amount
      - created_at
      - currency
      - failure_reason
      - id
      - status
    TicketReplyRequest:
      type: object
      properties:
        body:
          type: string
          minLength: 1
          maxLength: 4000
        file_ids:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 5
      required:
      - body
    TicketStatus:
      enum:
      - open
      - answered
      - closed
      type: string
    TicketSummary:
      type: object
      properties:
        id:
          type: string
          format: uuid
        subject:
          type: string
        status:
          $ref: '#/components/schemas/TicketStatus'
        created_at:
          type: string
          format: date-time
        updated_at:
          type: string
          format: date-time
      required:
      - created_at
      - id
      - status
      - subject
      - updated_at
    TicketWithdrawal:
      type: object
      description: Omits the card, the payout destination and the contract, which
        a ticket does not need.
      properties:
        id:
          type: string
          format: uuid
        amount:
          type: string
        currency:
          $ref: '#/components/schemas/Currency'
        created_at:
          type: string
          format: date-time
        status:
          $ref: '#/components/schemas/WithdrawalStatus'
        failure_reason:
          allOf:
          - $ref: '#/components/schemas/PayoutFailureReason'
          nullable: true
          readOnly: true
      required:
      - amount
      - created_at
      - currency
      - failure_reason
      - id
      - status
    TimerState:
      type: object
      properties:
        timer:
          allOf:
          - $ref: '#/components/schemas/RunningTimer'
          nullable: true
        server_time:
          type: string
          format: date-time
          description: Lets the app correct the device's clock.
      required:
      - server_time
      - timer
    Timesheet:
      type: object
      properties:
        timer:
          allOf:
          - $ref: '#/components/schemas/RunningTimer'
          nullable: true
        server_time:
          type: string
          format: date-time
          description: Lets the app correct the device's clock.
        current_week:
          allOf:
          - $ref: '#/components/schemas/WeekSummary'
          description: Its id is usable only once minutes > 0.
        entries:
          type: array
          items:
            $ref: '#/components/schemas/WeekEntry'
          description: Of the current week.
        unpaid_weeks:
          type: array
          items:
            $ref: '#/components/schemas/WeekSummary'
          description: Before the current week.
        cap_minutes:
          type: integer
        remaining_minutes:
          type: integer
        reserved_amount:
          type: string
          description: The unpaid time, with the running timer.
        unreserved_amount:
          type: string
          description: What ending the contract would refund.
        top_up_amount:
          type: string
        last_payout_date:
          type: string
          format: date
          nullable: true
        earliest_entry_start:
          type: string
          format: date-time
        allowed_actions:
          type: array
          items:
            $ref: '#/components/schemas/TimesheetAction'
      required:
      - allowed_actions
      - cap_minutes
      - current_week
      - earliest_entry_start
      - entries
      - last_payout_date
      - remaining_minutes
      - reserved_amount
      - server_time
      - timer
      - top_up_amount
      - unpaid_weeks
      - unreserved_amount
    TimesheetAction:
      enum:
      - start_timer
      - stop_timer
      - add_entry
      type: string
    TokenPair:
      type: object
      properties:
        access:
          type: string
        refresh:
          type: string
      required:
      - access
      - refresh
    Typing:
      type: object
      properties:
        chat_id:
          type: string
          format: uuid
      required:
      - chat_id
    UnreadMessages:
      type: object
      properties:
        unread_count:
          type: integer
      required:
      - unread_count
    UnreadNotificationCount:
      type: object
      properties:
        count:
          type: integer
      required:
      - count
    UploadRequest:
      type: object
      properties:
        file:
          type: string
          format: binary
        name:
          type: string
          minLength: 1
          description: The display name. A phone percent-encodes the file name of
            a part.
          maxLength: 255
      required:
      - file
    User:
      type: object
      description: What a user sees of their own account.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        email:
          type: string
          nullable: true
        has_unverified_email:
          type: boolean
        phone:
          type: string
          nullable: true
        country:
          type: string
        locale:
          $ref: '#/components/schemas/Locale'
        active_role:
          $ref: '#/components/schemas/Role'
        is_agent:
          type: boolean
        verify_status:
          $ref: '#/components/schemas/VerifyStatus'
        avatar_url:
          type: string
        default_currency:
          $ref: '#/components/schemas/Currency'
        has_password:
          type: boolean
        terms_version:
          type: string
        suspension:
          allOf:
          - $ref: '#/components/schemas/Suspension'
          nullable: true
          readOnly: true
        deletion_requested_at:
          type: string
          format: date-time
          nullable: true
        created_at:
          type: string
          format: date-time
      required:
      - active_role
      - avatar_url
      - country
      - created_at
      - default_currency
      - deletion_requested_at
      - email
      - has_password
      - has_unverified_email
      - id
      - is_agent
      - locale
      - name
      - phone
      - suspension
      - terms_version
      - verify_status
    UserSummary:
      type: object
      description: What anyone may see of a user.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        country:
          type: string
        avatar_url:
          type: string
        is_verified:
          type: boolean
      required:
      - avatar_url
      - country
      - id
      - is_verified
      - name
    Verification:
      type: object
      properties:
        document_type:
          $ref: '#/components/schemas/IdentityDocumentType'
        legal_name:
          type: string
          maxLength: 120
          minLength: 3
        rejection_reason:
          type: string
        created_at:
          type: string
          format: date-time
      required:
      - created_at
      - document_type
      - legal_name
      - rejection_reason
    VerificationCase:
      type: object
      properties:
        document_type:
          $ref: '#/components/schemas/IdentityDocumentType'
        legal_name:
          type: string
          maxLength: 120
          minLength: 3
        images:
          type: array
          items:
            $ref: '#/components/schemas/IdentityImage'
      required:
      - document_type
      - images
      - legal_name
    VerificationState:
      type: object
      properties:
        status:
          $ref: '#/components/schemas/VerifyStatus'
        latest:
          allOf:
          - $ref: '#/components/schemas/Verification'
          nullable: true
        requirements:
          type: array
          items:
            $ref: '#/components/schemas/DocumentRequirement'
      required:
      - latest
      - requirements
      - status
    VerificationSubmissionRequest:
      type: object
      properties:
        document_type:
          $ref: '#/components/schemas/IdentityDocumentType'
        legal_name:
          type: string
          minLength: 3
          maxLength: 120
      required:
      - document_type
      - legal_name
    VerifyStatus:
      enum:
      - none
      - pending
      - verified
      - rejected
      type: string
    WaitingItem:
      type: object
      properties:
        kind:
          $ref: '#/components/schemas/WaitingItemKind'
        link:
          type: string
          description: A route of the app.
        subject:
          type: string
        person_name:
          type: string
        count:
          type: integer
      required:
      - count
      - kind
      - link
      - person_name
      - subject
    WaitingItemKind:
      enum:
      - answer_dispute
      - review_submission
      - review_week
      - answer_query
      - answer_amendment
      - revise_work
      - submit_work
      - fund_milestone
      - top_up_escrow
      - read_ticket_answer
      - answer_invitation
      - compare_proposals
      - rate_contract
      - verify_identity
      - complete_profile
      type: string
    Wallet:
      type: object
      properties:
        balances:
          type: array
          items:
            $ref: '#/components/schemas/WalletBalance'
      required:
      - balances
    WalletBalance:
      type: object
      properties:
        currency:
          $ref: '#/components/schemas/Currency'
        available:
          type: string
        pending:
          type: string
        withdrawn:
          type: string
        next_clearing_at:
          type: string
          format: date-time
          nullable: true
      required:
      - available
      - currency
      - next_clearing_at
      - pending
      - withdrawn
    WalletEarning:
      type: object
      properties:
        gross:
          type: string
        commission:
          type: string
        net:
          type: string
      required:
      - commission
      - gross
      - net
    WalletEntry:
      type: object
      properties:
        id:
          type: string
          format: uuid
        type:
          $ref: '#/components/schemas/WalletEntryType'
        amount:
          type: string
        currency:
          $ref: '#/components/schemas/Currency'
        balance_after:
          type: string
        created_at:
          type: string
          format: date-time
        available_at:
          type: string
          format: date-time
        is_pending:
          type: boolean
          readOnly: true
        ref_id:
          type: string
          format: uuid
        contract_id:
          type: string
          format: uuid
          nullable: true
        subject:
          allOf:
          - $ref: '#/components/schemas/WalletEntryLabel'
          nullable: true
        withdrawal:
          allOf:
          - $ref: '#/components/schemas/Withdrawal'
          readOnly: true
          nullable: true
      required:
      - amount
      - available_at
      - balance_after
      - contract_id
      - created_at
      - currency
      - id
      - is_pending
      - ref_id
      - subject
      - type
      - withdrawal
    WalletEntryDetail:
      type: object
      properties:
        id:
          type: string
          format: uuid
        type:
          $ref: '#/components/schemas/WalletEntryType'
        amount:
          type: string
        currency:
          $ref: '#/components/schemas/Currency'
        balance_after:
          type: string
        created_at:
          type: string
          format: date-time
        available_at:
          type: string
          format: date-time
        is_pending:
          type: boolean
          readOnly: true
        ref_id:
          type: string
          format: uuid
        contract_id:
          type: string
          format: uuid
          nullable: true
        subject:
          allOf:
          - $ref: '#/components/schemas/WalletEntryLabel'
          nullable: true
        withdrawal:
          allOf:
          - $ref: '#/components/schemas/Withdrawal'
          readOnly: true
          nullable: true
        earning:
          allOf:
          - $ref: '#/components/schemas/WalletEarning'
          nullable: true
          readOnly: true
      required:
      - amount
      - available_at
      - balance_after
      - contract_id
      - created_at
      - currency
      - earning
      - id
      - is_pending
      - ref_id
      - subject
      - type
      - withdrawal
    WalletEntryLabel:
      type: object
      properties:
        job_title:
          type: string
        milestone_title:
          type: string
        week_start:
          type: string
          format: date
          nullable: true
      required:
      - job_title
      - milestone_title
      - week_start
    WalletEntryType:
      enum:
      - escrow_release
      - hourly_payout
      - commission
      - refund
      - withdrawal
      - withdrawal_reversal
      type: string
    WeekAction:
      enum:
      - approve
      - query
      - reply
      - edit_entries
      - dispute
      type: string
    WeekComment:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        author:
          $ref: '#/components/schemas/UserSummary'
        text:
          type: string
          maxLength: 2000
        created_at:
          type: string
          format: date-time
          readOnly: true
      required:
      - author
      - created_at
      - id
      - text
    WeekDetail:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        contract_id:
          type: string
          format: uuid
        role:
          allOf:
          - $ref: '#/components/schemas/Role'
          readOnly: true
          description: The viewer's side of the contract.
        start_date:
          type: string
          format: date
        end_date:
          type: string
          format: date
          readOnly: true
        payout_date:
          type: string
          format: date
          readOnly: true
        has_ended:
          type: boolean
          readOnly: true
        is_review_period_over:
          type: boolean
          readOnly: true
        status:
          $ref: '#/components/schemas/WeekStatus'
        minutes:
          type: integer
          maximum: 32767
          minimum: 0
        currency:
          $ref: '#/components/schemas/Currency'
        amount:
          type: string
          description: Gross.
        net_amount:
          type: string
          readOnly: true
          description: Of released_amount once settled, and of amount before.
        refunded_amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
        escalates_at:
          type: string
          format: date-time
          nullable: true
        dispute_id:
          type: string
          format: uuid
          nullable: true
        settled_at:
          type: string
          format: date-time
          nullable: true
        allowed_actions:
          type: array
          items:
            $ref: '#/components/schemas/WeekAction'
          readOnly: true
        job_title:
          type: string
        hourly_rate:
          type: string
        entries:
          type: array
          items:
            $ref: '#/components/schemas/WeekEntry'
        comments:
          type: array
          items:
            $ref: '#/components/schemas/WeekComment'
      required:
      - allowed_actions
      - amount
      - comments
      - contract_id
      - currency
      - dispute_id
      - end_date
      - entries
      - escalates_at
      - has_ended
      - hourly_rate
      - id
      - is_review_period_over
      - job_title
      - minutes
      - net_amount
      - payout_date
      - refunded_amount
      - role
      - settled_at
      - start_date
      - status
    WeekEntry:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        start:
          type: string
          format: date-time
        end:
          type: string
          format: date-time
        minutes:
          type: integer
          readOnly: true
        note:
          type: string
          maxLength: 200
        is_manual:
          type: boolean
      required:
      - end
      - id
      - is_manual
      - minutes
      - note
      - start
    WeekStatus:
      enum:
      - logged
      - approved
      - queried
      - answered
      - disputed
      - settled
      type: string
    WeekSummary:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        contract_id:
          type: string
          format: uuid
        role:
          allOf:
          - $ref: '#/components/schemas/Role'
          readOnly: true
          description: The viewer's side of the contract.
        start_date:
          type: string
          format: date
        end_date:
          type: string
          format: date
          readOnly: true
        payout_date:
          type: string
          format: date
          readOnly: true
        has_ended:
          type: boolean
          readOnly: true
        is_review_period_over:
          type: boolean
          readOnly: true
        status:
          $ref: '#/components/schemas/WeekStatus'
        minutes:
          type: integer
          maximum: 32767
          minimum: 0
        currency:
          $ref: '#/components/schemas/Currency'
        amount:
          type: string
          description: Gross.
        net_amount:
          type: string
          readOnly: true
          description: Of released_amount once settled, and of amount before.
        refunded_amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
        escalates_at:
          type: string
          format: date-time
          nullable: true
        dispute_id:
          type: string
          format: uuid
          nullable: true
        settled_at:
          type: string
          format: date-time
          nullable: true
        allowed_actions:
          type: array
          items:
            $ref: '#/components/schemas/WeekAction'
          readOnly: true
      required:
      - allowed_actions
      - amount
      - contract_id
      - currency
      - dispute_id
      - end_date
      - escalates_at
      - has_ended
      - id
      - is_review_period_over
      - minutes
      - net_amount
      - payout_date
      - refunded_amount
      - role
      - settled_at
      - start_date
      - status
    WeekTextRequest:
      type: object
      properties:
        text:
          type: string
          minLength: 1
          maxLength: 2000
      required:
      - text
    Withdrawal:
      type: object
      properties:
        id:
          type: string
          format: uuid
        amount:
          type: string
        currency:
          $ref: '#/components/schemas/Currency'
        status:
          $ref: '#/components/schemas/WithdrawalStatus'
        payout_method:
          $ref: '#/components/schemas/PayoutDestination'
        failure_reason:
          allOf:
          - $ref: '#/components/schemas/PayoutFailureReason'
          nullable: true
          readOnly: true
        reference:
          type: string
        created_at:
          type: string
          format: date-time
        processing_at:
          type: string
          format: date-time
          nullable: true
        settled_at:
          type: string
          format: date-time
          nullable: true
      required:
      - amount
      - created_at
      - currency
      - failure_reason
      - id
      - payout_method
      - processing_at
      - reference
      - settled_at
      - status
    WithdrawalBlocker:
      enum:
      - identity_unverified
      - identity_under_review
      - no_payout_method
      - payout_method_under_review
      - daily_limit
      - low_balance
      type: string
    WithdrawalOptions:
      type: object
      properties:
        currency:
          $ref: '#/components/schemas/Currency'
        available_amount:
          type: string
        minimum_amount:
          type: string
        remaining_count:
          type: integer
          description: Withdrawals still allowed today.
        payout_methods:
          type: array
          items:
            $ref: '#/components/schemas/PayoutMethod'
        blockers:
          type: array
          items:
            $ref: '#/components/schemas/WithdrawalBlocker'
      required:
      - available_amount
      - blockers
      - currency
      - minimum_amount
      - payout_methods
      - remaining_count
    WithdrawalStatus:
      enum:
      - requested
      - processing
      - paid
      - failed
      type: string
    WrittenReview:
      type: object
      properties:
        id:
          type: string
          format: uuid
        author:
          $ref: '#/components/schemas/UserSummary'
        author_role:
          $ref: '#/components/schemas/Role'
        is_author_deleted:
          type: boolean
          readOnly: true
        job_title:
          type: string
        stars:
          type: integer
        comment:
          type: string
        created_at:
          type: string
          format: date-time
        is_hidden:
          type: boolean
        is_removed:
          type: boolean
      required:
      - author
      - author_role
      - comment
      - created_at
      - id
      - is_author_deleted
      - is_hidden
      - is_removed
      - job_title
      - stars
    ErrorCode:
      type: string
      enum:
      - account_suspended
      - action_not_allowed
      - already_reviewed
      - ambiguous_amount
      - amendment_date_in_past
      - amendment_date_unchanged
      - amount_too_large
      - authentication_failed
      - blank
      - body_too_large
      - budget_currency_required
      - budget_range_reversed
      - cannot_block_self
      - card_expired
      - case_already_claimed
      - case_closed
      - case_not_claimed
      - chat_closed
      - checkout_total_changed
      - code_attempts_exceeded
      - code_expired
      - confirmation_required
      - contract_milestone_limit
      - daily_job_limit
      - daily_ticket_limit
      - deletion_requested
      - dispute_changed
      - dispute_message_limit
      - dispute_reply_pending
      - dispute_resolved
      - duplicate_invitation
      - duplicate_payout_method
      - duplicate_proposal
      - email_required
      - email_taken
      - empty
      - empty_file
      - empty_message
      - empty_submission
      - error
      - ewallet_country
      - file_too_large
      - frame_too_large
      - freelancer_not_hireable
      - iban_checksum
      - idempotency_key_required
      - idempotency_key_reused
      - identity_image_missing
      - identity_unverified
      - image_too_large
      - insufficient_balance
      - invalid
      - invalid_amount
      - invalid_card_expiry
      - invalid_card_number
      - invalid_card_security_code
      - invalid_choice
      - invalid_country
      - invalid_credentials
      - invalid_cursor
      - invalid_email
      - invalid_iban
      - invalid_image
      - invalid_link
      - invalid_name
      - invalid_phone
      - invalid_saudi_vat_number
      - invalid_vat_number
      - invitation_limit_reached
      - invitee_already_proposed
      - invitee_unavailable
      - job_deadline_passed
      - job_not_accepting_proposals
      - job_not_hiring
      - job_pricing_locked
      - malformed_code
      - malformed_frame
      - max_length
      - max_value
      - min_length
      - min_value
      - no_unverified_email
      - not_authenticated
      - not_found
      - nothing_to_fund
      - 'null'
      - own_job_proposal
      - password_entirely_numeric
      - password_too_common
      - password_too_short
      - payment_in_flight
      - payment_method_unavailable
      - payout_method_in_use
      - payout_method_limit
      - payout_method_unusable
      - permission_denied
      - phone_taken
      - portfolio_full
      - proposal_changed
      - proposal_due_date_in_past
      - proposal_due_date_order
      - proposal_hourly_terms_required
      - proposal_limit_reached
      - proposal_milestones_required
      - proposal_not_hireable
      - proposal_too_many_milestones
      - rate_currency_required
      - rate_range_reversed
      - registration_expired
      - removed_job_repost
      - required
      - review_window_closed
      - saved_item_limit
      - saved_search_limit
      - self_hire
      - self_invitation
      - self_report
      - terms_not_accepted
      - terms_version_outdated
      - throttled
      - ticket_changed
      - ticket_message_limit
      - time_entry_before_contract
      - time_entry_in_future
      - time_entry_increased
      - time_entry_overlap
      - timer_already_running
      - token_not_valid
      - transfer_recording_forbidden
      - unknown_file
      - unsupported_card_brand
      - upgrade_required
      - user_blocked
      - week_changed
      - week_closed
      - weekly_cap_exceeded
      - withdrawal_below_minimum
      - withdrawal_limit
      - wrong_code
      - wrong_password
  securitySchemes:
    jwtAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT
