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
components:
  schemas:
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
      - requester
      - subject_id
    CaseAction:
      enum:
      - claim
      - unclaim
      - decide
      type: string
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
        allowed_actions:
          type: array
          items:
            $ref: '#/components/schemas/CaseAction'
          readOnly: true
        history:
          type: array
          items:
            $ref: '#/components/schemas/AuditRecord'
          readOnly: true
      required:
      - agent_name
      - allowed_actions
      - closed_at
      - counterparty
      - created_at
      - history
      - id
      - outcome
      - queue
      - requester
      - subject_id
    CaseQueue:
      enum:
      - verification
      - payout_method
      type: string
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
    Health:
      type: object
      properties:
        is_healthy:
          type: boolean
      required:
      - is_healthy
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
    QueueSummary:
      type: object
      properties:
        queue:
          $ref: '#/components/schemas/CaseQueue'
        open_count:
          type: integer
        oldest_created_at:
          type: string
          format: date-time
          nullable: true
      required:
      - oldest_created_at
      - open_count
      - queue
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
    ErrorCode:
      type: string
      enum:
      - action_not_allowed
      - ambiguous_amount
      - amount_too_large
      - authentication_failed
      - blank
      - body_too_large
      - case_already_claimed
      - case_closed
      - case_not_claimed
      - empty
      - empty_file
      - error
      - file_too_large
      - idempotency_key_required
      - idempotency_key_reused
      - image_too_large
      - invalid
      - invalid_amount
      - invalid_choice
      - invalid_cursor
      - invalid_image
      - max_length
      - max_value
      - min_length
      - min_value
      - not_authenticated
      - not_found
      - 'null'
      - permission_denied
      - required
      - throttled
      - token_not_valid
      - unknown_file
  securitySchemes:
    jwtAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT
