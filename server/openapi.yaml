openapi: 3.0.3
info:
  title: Mithaq API
  version: 0.1.0
paths:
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
    ErrorCode:
      type: string
      enum:
      - action_not_allowed
      - ambiguous_amount
      - amount_too_large
      - authentication_failed
      - blank
      - body_too_large
      - empty
      - error
      - idempotency_key_required
      - idempotency_key_reused
      - invalid
      - invalid_amount
      - invalid_choice
      - invalid_cursor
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
