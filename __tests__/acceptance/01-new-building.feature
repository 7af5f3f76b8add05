Feature: New building

  Scenario: An admin creates a building on a new install
    Given a new install
    When an admin signs in with a phone code
    And creates a building with 2 blocks and 4 flats each
    Then Collections shows 8 flats, all pending
